import { MAX_STROKES } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { StartSheetFlight } from '@/api/generated';
import { Dialog, Notice, QueryView, Skeleton, useToast } from '@/components/common';
import { FormError, SwitchRow, useConfirmDiscard } from '@/components/forms';
import { useUnsavedChangesGuard } from '@/hooks/common/useUnsavedChangesGuard';
import { useFlightScorecard, useSavePaperCards } from '@/hooks/events/usePaperCards';
import { formatCount, type NamedNines } from '@/utils';

import PaperCardGrid from './PaperCardGrid';
import {
  type CellTexts,
  getCellKey,
  getSavedTexts,
  listChangedScores,
  parseCellText,
} from './paperScores';

interface PaperCardsDialogProps {
  eventId: string;
  flight: StartSheetFlight;
  course: NamedNines;
  /** "8:00, hole 1". */
  start: string;
  onDismiss: () => void;
}

export default function PaperCardsDialog({
  eventId,
  flight,
  course,
  start,
  onDismiss,
}: PaperCardsDialogProps): ReactElement {
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const query = useFlightScorecard(flight.id);
  const { mutate, isPending, error } = useSavePaperCards(eventId, flight.id);
  const [typedTexts, setTypedTexts] = useState<CellTexts>({});
  const [areSigned, setAreSigned] = useState(true);

  const activeCards = query.data?.players.filter(({ status }) => status === 'active') ?? [];
  // The order of the printed flight card, which differs from that of the phone's columns.
  const printedNames = flight.participants.map(({ name }) => name);
  const cards = sortBy(activeCards, [({ name }) => printedNames.indexOf(name)]);
  const texts = { ...getSavedTexts(cards), ...typedTexts };
  const scores = listChangedScores(cards, typedTexts);
  const hasInvalidText = Object.values(typedTexts).some(
    (text) => parseCellText(text) === undefined,
  );
  const isDirty = scores.length > 0 || hasInvalidText;
  useUnsavedChangesGuard(isDirty);

  function saveCards(): void {
    const signedCards = cards.filter(
      ({ roundId, holes }) =>
        areSigned && holes.some(({ number }) => texts[getCellKey(roundId, number)]),
    );
    mutate(
      { scores, confirmedRoundIds: signedCards.map(({ roundId }) => roundId) },
      {
        onSuccess: () => {
          onDismiss();
          showToast(scores.length > 0 ? `${formatCount(scores.length, 'score')} saved` : 'Saved');
        },
      },
    );
  }

  async function handleDismiss(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  return (
    <Dialog
      title={`Paper cards: ${start}`}
      description="Type each card from left to right. X is a pick-up, and a hole in one needs Enter. The flight cannot change what you enter."
      maxWidth={1040}
      onDismiss={handleDismiss}
      notice={
        hasInvalidText ? (
          <Notice tone="behind">{`Correct the red boxes: enter 1 to ${MAX_STROKES}, or X.`}</Notice>
        ) : (
          Boolean(error) && <FormError error={error} />
        )
      }
      action={{
        label: 'Save cards',
        isBusy: isPending,
        isDisabled: cards.length === 0 || hasInvalidText,
        onPress: saveCards,
      }}
    >
      <QueryView
        query={query}
        skeleton={<Skeleton height={240} radius="banner" />}
        isEmpty={() => cards.length === 0}
        empty={<Notice>Nobody in this flight is playing.</Notice>}
      >
        {() => (
          <>
            <PaperCardGrid
              cards={cards}
              course={course}
              texts={texts}
              onChange={(key, text) => setTypedTexts((current) => ({ ...current, [key]: text }))}
            />
            <SwitchRow
              label="The cards are signed"
              hint="They then count as confirmed."
              value={areSigned}
              onChange={setAreSigned}
            />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
