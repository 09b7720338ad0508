import { createScoreEdit, type ScoreChanges, scoreChangesSchema } from '@fairpace/domain';

import { claimPrimaryDevice, type Flight, getFlight, type PlayerCard } from '@/api/generated';
import { getServerTime } from '@/stores/clockStore';

import type { OperationContent } from './operations';
import type { RoundClient } from './roundClient';
import { getScoreEntry } from './scores';

/** Each action resolves once it is on disk, and needs no connection unless it says so. */
export interface RoundActions {
  /** Opens a created or joined flight and starts tracking. It needs a connection. */
  startRound: (flight: Flight) => Promise<void>;
  /** `startRound` for a flight of which only the id is known. */
  openRound: (flightId: string) => Promise<void>;
  /** Stores the flight that a request returned, such as after adding a guest. */
  updateFlight: (flight: Flight) => Promise<void>;
  teeOff: () => Promise<void>;
  setHole: (holeNumber: number) => Promise<void>;
  /** The round stays open, so that it can resume, until it is closed or its day ends. */
  finishRound: () => Promise<void>;
  resumeRound: () => Promise<void>;
  /** Removes a finished round from the phone. Its unsent changes stay in the outbox. */
  closeRound: () => Promise<void>;
  leaveRound: () => Promise<void>;
  /** Starts tracking again after a cut-off, in the device's current role. */
  startTracking: () => Promise<void>;
  /** Makes this phone the flight's primary device. It needs a connection. */
  trackWithThisPhone: () => Promise<void>;
  acknowledgeSuspension: (suspensionId: string) => Promise<void>;
  /** `card` is the card as shown. Its flight need not be the open one. */
  saveScore: (
    flightId: string,
    card: PlayerCard,
    holeNumber: number,
    changes: ScoreChanges,
  ) => Promise<void>;
}

/** Queues an operation of the open flight, timed now. */
export async function addRoundOperation(
  { store, outbox }: RoundClient,
  content: OperationContent,
): Promise<void> {
  const flightId = store.getState().round?.flight.id;
  if (flightId) await outbox.addOperation({ ...content, flightId, at: getServerTime() });
}

export function createRoundActions(client: RoundClient): RoundActions {
  const { store, cache, fetcher, outbox, tracker, handleError } = client;

  async function startTracking(): Promise<void> {
    await tracker.startTracking();
    void client.sendHeartbeat();
    client.alertAccess.requestAccess().catch(handleError);
  }

  async function startRound(flight: Flight): Promise<void> {
    // A queued request to leave would undo joining the same flight again.
    await outbox.removeEntries(
      store
        .getState()
        .entries.filter(({ type, flightId }) => type === 'leave' && flightId === flight.id),
    );
    await fetcher.openFlight(flight);
    await startTracking();
  }

  async function closeRound(): Promise<void> {
    const { round } = store.getState();
    if (round) await cache.closeRound(round.flight.id);
  }

  return {
    startRound,
    openRound: async (flightId) => startRound((await getFlight({ path: { flightId } })).data),
    updateFlight: (flight) => fetcher.updateFlight(flight).catch(handleError),
    teeOff: () => addRoundOperation(client, { type: 'tee_off' }),
    setHole: (holeNumber) => addRoundOperation(client, { type: 'set_hole', holeNumber }),
    finishRound: () => addRoundOperation(client, { type: 'finish' }),
    resumeRound: async () => {
      await tracker.startTracking();
      await addRoundOperation(client, { type: 'resume' });
    },
    closeRound,
    leaveRound: async () => {
      await addRoundOperation(client, { type: 'leave' });
      await closeRound();
    },
    startTracking,
    trackWithThisPhone: async () => {
      const flightId = store.getState().round?.flight.id;
      if (!flightId) return;
      await tracker.startTracking();
      await cache.storeFlight((await claimPrimaryDevice({ path: { flightId } })).data);
    },
    acknowledgeSuspension: (suspensionId) =>
      addRoundOperation(client, { type: 'acknowledge_suspension', suspensionId }),
    saveScore: async (flightId, card, holeNumber, changes) => {
      const { editedAt } = createScoreEdit(
        getScoreEntry(card, holeNumber),
        changes,
        getServerTime(),
      );
      await outbox.addOperation({
        type: 'score',
        flightId,
        at: editedAt,
        roundId: card.roundId,
        playerName: card.name,
        holeNumber,
        changes: scoreChangesSchema.parse(changes),
      });
    },
  };
}
