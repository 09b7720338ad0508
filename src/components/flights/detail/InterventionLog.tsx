import { getHoleLabel } from '@fairpace/domain';
import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { InterventionType } from '@/api/generated';
import { Column, IconCircle, type IconName, ListRow, Text } from '@/components/common';
import { VISIT_APPEARANCES } from '@/components/duty/visitWording';
import { useInterventions } from '@/hooks/messages/useInterventions';
import { formatClockTime, formatHoleTitle, joinDetails, type NamedNines } from '@/utils';

import SectionMessage from './SectionMessage';
import SectionQueryView from './SectionQueryView';

interface InterventionLogProps {
  flightId: string;
  course: NamedNines;
  utcOffsetMinutes: number;
}

const APPEARANCES: Record<InterventionType, { title: string; icon: IconName }> = {
  message: { title: 'Message sent', icon: 'message-text-outline' },
  dispatched: { title: 'Marshal dispatched', icon: 'golf-cart' },
  skip: { title: 'Asked to skip the hole', icon: 'skip-next-outline' },
  visit: { title: 'Visit', icon: 'clipboard-check-outline' },
};

export default function InterventionLog({
  flightId,
  course,
  utcOffsetMinutes,
}: InterventionLogProps): ReactElement {
  const query = useInterventions(flightId);

  return (
    <SectionQueryView
      query={query}
      empty={
        <SectionMessage icon="golf-cart" text="No message, dispatch, visit or skip request." />
      }
    >
      {(interventions) => (
        <Column>
          {orderBy(interventions, ['at'], ['desc']).map(
            ({ id, type, staffName, marshalName, outcome, note, holeNumber, at }, index) => (
              <ListRow
                key={id}
                title={outcome ? VISIT_APPEARANCES[outcome].label : APPEARANCES[type].title}
                subtitle={joinDetails(
                  marshalName ?? staffName,
                  holeNumber !== null && formatHoleTitle(getHoleLabel(course, holeNumber)),
                  note,
                )}
                hasDivider={index > 0}
                leading={<IconCircle icon={APPEARANCES[type].icon} tone="neutral" />}
                trailing={<Text variant="titleLarge">{formatClockTime(at, utcOffsetMinutes)}</Text>}
              />
            ),
          )}
        </Column>
      )}
    </SectionQueryView>
  );
}
