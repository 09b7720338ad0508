import { MAX_STROKES } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import { Dialog, Notice, QueryView, Skeleton, useToast } from '@/components/common';
import { FormError, SwitchRow, useConfirmDiscard } from '@/components/forms';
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
  flightId: string;
  course: NamedNines;
  /** "8:00, hole 1". */
  start: string;
  onDismiss: () => void;
}

export default function PaperCardsDialog({
  eventId,
  flightId,
  course,
  start,
  onDismiss,
}: PaperCardsDialogProps): ReactElement {
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const query = useFlightScorecard(flightId);
  const { mutate, isPending, error } = useSavePaperCards(eventId, flightId);
  const [typedTexts, setTypedTexts] = useState<CellTexts>({});
  const [areSigned, setAreSigned] = useState(true);

  const cards = query.data?.players.filter(({ status }) => status === 'active') ?? [];
  const texts = { ...getSavedTexts(cards), ...typedTexts };
  const scores = listChangedScores(cards, typedTexts);
  const hasInvalidText = Object.values(typedTexts).some(
    (text) => parseCellText(text) === undefined,
  );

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
    if ((scores.length === 0 && !hasInvalidText) || (await confirmDiscard())) onDismiss();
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
