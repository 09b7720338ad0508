import { type CardHole, getHoleLabel } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Button, Card, Menu, Row, Text, useActionRunner } from '@/components/common';
import { useSetHoleClosure, useStartSheet } from '@/hooks/events/useStartSheet';
import { formatHoleTitle } from '@/utils';

import { listParticipants } from '../flights/startSheet';
import type { EventProps } from '../types';

interface CancelledHolesCardProps extends EventProps {
  /** The holes that the event plays. */
  holes: CardHole[];
}

const MENU_LABEL = 'Cancel a hole';

/** Shown once play has started. Until then, the event follows the course's closed holes. */
export default function CancelledHolesCard({
  event,
  course,
  holes,
}: CancelledHolesCardProps): ReactElement | null {
  const runAction = useActionRunner();
  const sheet = useStartSheet(event.id).data;
  const { mutateAsync, isPending } = useSetHoleClosure(event.id);
  const hasPlayStarted =
    sheet &&
    (sheet.flights.some(({ hasStarted }) => hasStarted) ||
      listParticipants(sheet).some(({ hasScores }) => hasScores));
  if (!hasPlayStarted) return null;

  const { closedHoleNumbers } = sheet;
  const isDisabled = isPending || event.status === 'closed';
  const formatHole = (holeNumber: number): string =>
    formatHoleTitle(getHoleLabel(course, holeNumber));

  function cancelHole(holeNumber: number): void {
    runAction({
      confirmation: {
        title: `${formatHole(holeNumber)}: leave it out for everyone?`,
        message:
          'It leaves every card with its handicap strokes, and flights that have not reached it pass it by. Its scores are kept, in case you count it again.',
        confirmLabel: 'Leave it out',
        isDestructive: true,
      },
      sendRequest: () => mutateAsync({ holeNumber, isClosed: true }),
      successMessage: `${formatHole(holeNumber)} no longer counts`,
    });
  }

  function restoreHole(holeNumber: number): void {
    runAction({
      confirmation: {
        title: `${formatHole(holeNumber)}: count it again?`,
        message: 'It returns to every card. A player who passed it by then lacks a score.',
        confirmLabel: 'Count the hole',
      },
      sendRequest: () => mutateAsync({ holeNumber, isClosed: false }),
      successMessage: `${formatHole(holeNumber)} counts again`,
    });
  }

  return (
    <Card
      title="Cancelled holes"
      subtitle="If a hole becomes unplayable, leave it out of everyone's result."
    >
      {closedHoleNumbers.map((holeNumber) => (
        <Row key={holeNumber} justify="space-between">
          <Text variant="titleMedium">{formatHole(holeNumber)}</Text>
          <Button
            variant="text"
            label="Count it again"
            accessibilityLabel={`Count it again: ${formatHole(holeNumber)}`}
            isDisabled={isDisabled}
            onPress={() => restoreHole(holeNumber)}
          />
        </Row>
      ))}
      <Row>
        <Menu
          label={MENU_LABEL}
          items={holes
            .filter(({ number }) => !closedHoleNumbers.includes(number))
            .map(({ number }) => ({
              label: formatHole(number),
              onPress: () => cancelHole(number),
            }))}
          renderAnchor={(openMenu) => (
            <Button
              variant="tonal"
              icon="cancel"
              label={MENU_LABEL}
              isDisabled={isDisabled}
              onPress={openMenu}
            />
          )}
        />
      </Row>
    </Card>
  );
}
