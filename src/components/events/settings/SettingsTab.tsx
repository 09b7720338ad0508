import { listEventHoles } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { EventSettings } from '@/api/generated';
import { Card, CardScrollView, Notice, useActionRunner } from '@/components/common';
import { SwitchRow } from '@/components/forms';
import { useCourse } from '@/hooks/courses/useCourse';
import { useUpdateEvent } from '@/hooks/events/useEvents';

import type { EventProps } from '../types';
import CancelledHolesCard from './CancelledHolesCard';
import ContestsCard from './ContestsCard';
import DeleteEventCard from './DeleteEventCard';
import DivisionsCard from './DivisionsCard';
import EventDetailsCard from './EventDetailsCard';
import { eventSettingsSchema } from './eventSettings';
import RankingRulesCard from './RankingRulesCard';

interface SettingsTabProps extends EventProps {
  onDeleted: () => void;
}

export default function SettingsTab({ event, course, onDeleted }: SettingsTabProps): ReactElement {
  const runAction = useActionRunner();
  const update = useUpdateEvent(event.id);
  const settings = update.isPending ? { ...event, ...update.variables } : event;
  const holes = listEventHoles(event, useCourse(event.courseId).data?.holes ?? []);
  const isClosed = event.status === 'closed';

  function saveSettings(changes: Partial<EventSettings>): void {
    runAction({
      sendRequest: () => update.mutateAsync(eventSettingsSchema.parse({ ...settings, ...changes })),
      successMessage: 'Saved',
    });
  }

  const cardProps = { settings, isDisabled: isClosed, onChange: saveSettings };

  return (
    <CardScrollView maxWidth={760}>
      {isClosed && (
        <Notice tone="neutral" icon="lock-outline">
          This event is closed. Reopen it to make changes.
        </Notice>
      )}
      <EventDetailsCard event={event} course={course} />
      <Card title="For golfers">
        <SwitchRow
          label="Live scoring"
          hint="When this is off, golfers and the clubhouse screen see the ranking only after you close the event."
          value={settings.isLiveScoringEnabled}
          isDisabled={isClosed}
          onChange={(isLiveScoringEnabled) => saveSettings({ isLiveScoringEnabled })}
        />
        <SwitchRow
          label="Open entry"
          hint="Anyone with the event code can enter, and start or join a flight themselves."
          value={settings.isOpenEntryEnabled}
          isDisabled={isClosed}
          onChange={(isOpenEntryEnabled) => saveSettings({ isOpenEntryEnabled })}
        />
      </Card>
      <RankingRulesCard {...cardProps} />
      <DivisionsCard {...cardProps} />
      <ContestsCard {...cardProps} holes={holes} course={course} />
      <CancelledHolesCard event={event} course={course} holes={holes} />
      {!isClosed && <DeleteEventCard event={event} onDeleted={onDeleted} />}
    </CardScrollView>
  );
}
