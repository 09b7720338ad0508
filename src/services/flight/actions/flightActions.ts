import {
  createScoreEdit,
  type LatLng,
  type ScoreChanges,
  scoreChangesSchema,
  type Timestamp,
} from '@fairpace/domain';
import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import {
  changeFlightPlan,
  claimPrimaryDevice,
  type Flight,
  getFlight,
  type PlanChangeRequest,
  type PlayerCard,
} from '@/api/generated';
import { getServerTime } from '@/stores/clockStore';

import type { CommandContent, OperationContent } from '../outbox/operations';
import type { FlightClient } from '../flightClient';
import { getScoreEntry } from '../scores';

/** What undoes a command. */
export type CommandUndo = Pick<
  OperationContent & { type: 'undo_command' },
  'commandId' | 'inverse'
>;

/** Each action resolves once it is on disk, and needs no connection unless it says so. */
export interface FlightActions {
  /** Opens a created or joined flight and starts tracking. It needs a connection. */
  trackFlight: (flight: Flight) => Promise<void>;
  /** `trackFlight` for a flight of which only the id is known. */
  trackFlightById: (flightId: string) => Promise<void>;
  /** Stores the flight that a request returned, such as after adding a guest. */
  updateFlight: (flight: Flight) => Promise<void>;
  teeOff: () => Promise<void>;
  setHole: (holeNumber: number) => Promise<CommandUndo>;
  returnToWaiting: () => Promise<CommandUndo>;
  undoCommand: (undo: CommandUndo) => Promise<void>;
  /** Changes the tee time or the starting hole. It needs a connection. */
  changePlan: (changes: PlanChangeRequest) => Promise<void>;
  /** Makes the offered hole the first one, and starts the clock. It needs a connection. */
  acceptStartHole: (offer: { holeNumber: number; startedAt: Timestamp }) => Promise<void>;
  declineStartHole: () => void;
  /** Starts measuring a shot from `point`. Null ends the measurement. */
  setShotStart: (point: LatLng | null) => Promise<void>;
  /** The flight stays open, so that it can resume, until it is closed or its day ends. */
  finishFlight: () => Promise<void>;
  resumeFlight: () => Promise<void>;
  /** Removes a finished flight from the phone. Its unsent changes stay in the outbox. */
  closeFlight: () => Promise<void>;
  leaveFlight: () => Promise<void>;
  /** Starts tracking again after a cut-off, in the device's current role. */
  startTracking: () => Promise<void>;
  /** Makes this phone the flight's primary device. It needs a connection. */
  trackWithThisPhone: () => Promise<void>;
  acknowledgeSuspension: (suspensionId: string) => Promise<void>;
  confirmCard: (flightId: string, card: PlayerCard) => Promise<void>;
  /** `card` is the card as shown. Its flight need not be the open one. */
  saveScore: (
    flightId: string,
    card: PlayerCard,
    holeNumber: number,
    changes: ScoreChanges,
  ) => Promise<void>;
}

/** Queues an operation of the open flight. */
export async function addFlightOperation(
  { store, outbox }: FlightClient,
  content: OperationContent,
  at: Timestamp = getServerTime(),
): Promise<void> {
  const flightId = store.getState().cachedFlight?.flight.id;
  if (flightId) await outbox.addOperation({ ...content, flightId, at });
}

export function createFlightActions(client: FlightClient): FlightActions {
  const { store, cache, fetcher, outbox, sender, tracker, handleError } = client;

  async function startTracking(): Promise<void> {
    await tracker.startTracking();
    void client.sendHeartbeat();
    client.alertAccess.requestAccess().catch(handleError);
  }

  async function trackFlight(flight: Flight): Promise<void> {
    // A queued request to leave would undo joining the same flight again.
    await outbox.removeOperations(
      store
        .getState()
        .queuedOperations.filter(
          ({ type, flightId }) => type === 'leave' && flightId === flight.id,
        ),
    );
    await fetcher.openFlight(flight);
    await startTracking();
  }

  async function closeFlight(): Promise<void> {
    const { cachedFlight } = store.getState();
    if (cachedFlight) await cache.closeFlight(cachedFlight.flight.id);
  }

  async function addCommand(command: CommandContent, at?: Timestamp): Promise<string> {
    const commandId = randomUUID();
    await addFlightOperation(client, { ...command, commandId }, at);
    return commandId;
  }

  async function setHole(holeNumber: number): Promise<CommandUndo> {
    const currentLog = store.getState().progress.holeLogs.at(-1);
    return {
      commandId: await addCommand({ type: 'set_hole', holeNumber }),
      inverse: currentLog
        ? { type: 'set_hole', holeNumber: currentLog.holeNumber }
        : { type: 'return_to_waiting' },
    };
  }

  async function changePlan(body: PlanChangeRequest): Promise<void> {
    const flightId = store.getState().cachedFlight?.flight.id;
    if (!flightId) return;
    // The server accepts a new tee time only after a queued "Back to waiting".
    await sender.flushOutbox();
    await fetcher.updateFlight((await changeFlightPlan({ path: { flightId }, body })).data);
  }

  return {
    trackFlight,
    trackFlightById: async (flightId) =>
      trackFlight((await getFlight({ path: { flightId } })).data),
    updateFlight: (flight) => fetcher.updateFlight(flight).catch(handleError),
    teeOff: async () => void (await addCommand({ type: 'tee_off' })),
    setHole,
    returnToWaiting: async () => ({
      commandId: await addCommand({ type: 'return_to_waiting' }),
      inverse: null,
    }),
    undoCommand: (undo) => addFlightOperation(client, { type: 'undo_command', ...undo }),
    changePlan,
    acceptStartHole: async ({ holeNumber, startedAt }) => {
      await changePlan({ startHole: holeNumber });
      tracker.closeStartHoleOffer();
      if (store.getState().progress.status === 'waiting')
        await addCommand({ type: 'tee_off' }, startedAt);
    },
    declineStartHole: () => tracker.closeStartHoleOffer(),
    setShotStart: (point) =>
      cache
        .updateCachedFlight({ shotStart: point && pick(point, ['lat', 'lng']) })
        .catch(handleError),
    finishFlight: async () => void (await addCommand({ type: 'finish' })),
    resumeFlight: async () => {
      await tracker.startTracking();
      await addCommand({ type: 'resume' });
    },
    closeFlight,
    leaveFlight: async () => {
      await addFlightOperation(client, { type: 'leave' });
      await closeFlight();
    },
    startTracking,
    trackWithThisPhone: async () => {
      const flightId = store.getState().cachedFlight?.flight.id;
      if (!flightId) return;
      await tracker.startTracking();
      await cache.storeFlight((await claimPrimaryDevice({ path: { flightId } })).data);
    },
    acknowledgeSuspension: (suspensionId) =>
      addFlightOperation(client, { type: 'acknowledge_suspension', suspensionId }),
    confirmCard: (flightId, { roundId, name, entries }) => {
      // The confirmation covers every edit that the card shows, also one from a clock that is ahead.
      const editTimes = entries.flatMap(({ edits }) => edits.map(({ editedAt }) => editedAt));
      return outbox.addOperation({
        type: 'confirm_card',
        flightId,
        at: Math.max(getServerTime(), ...editTimes),
        roundId,
        playerName: name,
      });
    },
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
        firstHoleNumber: card.holes[0]?.number,
        changes: scoreChangesSchema.parse(changes),
      });
    },
  };
}
