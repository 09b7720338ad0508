import type { HoleCondition } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import type { Course } from '@/api/generated';
import { Button, Card, IconButton, ListRow, useActionRunner } from '@/components/common';
import { useDeleteCondition } from '@/hooks/courses/useConditions';
import { useCourseToday } from '@/hooks/courses/useCourseToday';
import { formatHoleTitle, formatLocalDate } from '@/utils';

// Not lazy: Metro would move the green's map, which both chunks use, into the console's first load.
import ConditionDialog from './ConditionDialog';

interface ConditionsCardProps {
  course: Course;
  date: string;
}

const TYPE_LABELS = { closed: 'is closed', temporary_green: 'has a temporary green' };

function describeDates({ firstDate, lastDate }: HoleCondition): string {
  const firstDay = formatLocalDate(firstDate);
  return firstDate === lastDate ? firstDay : `${firstDay} to ${formatLocalDate(lastDate)}`;
}

/** Lists and edits the course's current and coming conditions. */
export default function ConditionsCard({ course, date }: ConditionsCardProps): ReactElement {
  const today = useCourseToday();
  const runAction = useActionRunner();
  const deletion = useDeleteCondition(course.id);
  const [dialog, setDialog] = useState<{ condition?: HoleCondition } | null>(null);
  const conditions = course.conditions.filter(({ lastDate }) => lastDate >= today);

  function renderCondition(condition: HoleCondition): ReactElement {
    const label = course.holes.find(({ id }) => id === condition.holeId)?.label ?? '';
    const title = `${formatHoleTitle(label)} ${TYPE_LABELS[condition.type]}`;
    const removeCondition = (): void =>
      runAction({
        confirmation: {
          title: `Put ${formatHoleTitle(label)} back to normal?`,
          message: 'Flights that have passed the hole keep their cards.',
          confirmLabel: 'Back to normal',
        },
        sendRequest: () => deletion.mutateAsync(condition.id),
        successMessage: `${formatHoleTitle(label)} is back to normal`,
      });
    return (
      <ListRow
        key={condition.id}
        hasDivider
        title={title}
        subtitle={describeDates(condition)}
        actions={
          <>
            <IconButton
              icon="pencil-outline"
              label={`Edit: ${title}`}
              onPress={() => setDialog({ condition })}
            />
            <IconButton
              icon="trash-can-outline"
              label={`Remove: ${title}`}
              onPress={removeCondition}
            />
          </>
        }
      />
    );
  }

  return (
    <Card
      isFlush
      title="Conditions"
      subtitle={conditions.length === 0 ? 'No closed holes or temporary greens' : undefined}
      trailing={
        <Button label="Add a condition" icon="plus" variant="tonal" onPress={() => setDialog({})} />
      }
    >
      {conditions.map(renderCondition)}
      {dialog && (
        <ConditionDialog
          course={course}
          date={date}
          condition={conditions.find(({ id }) => id === dialog.condition?.id) ?? dialog.condition}
          onDismiss={() => setDialog(null)}
        />
      )}
    </Card>
  );
}
