import { type Fix, MS_PER_SECOND } from '@fairpace/domain';
import { focusManager } from '@tanstack/react-query';
import { Mutex, pick } from 'es-toolkit';

import * as api from '@/api/generated';

import type { LocationAccessMonitor } from '../../location/locationAccessMonitor';
import { runExclusive } from '../../runExclusive';
import { type Batch, listFlightInputs, type Operation, type Rejection } from './operations';
import type { FlightCache } from '../flightCache';
import type { FlightStore } from '../flightStore';
import { applyScoreOperation } from '../scores';
import { sendStaffOperation } from './staffOperations';

/** Under a minute, so that every second run of a 30 s timer or task sends one despite jitter. */
const HEARTBEAT_INTERVAL_MS = 55 * MS_PER_SECOND;
/** Under a minute, so that every fourth fix requests the pace despite jitter. */
const PACE_INTERVAL_MS = 55 * MS_PER_SECOND;

function listFixes(batch: Batch): Fix[] {
  return batch
    .filter((queuedOperation) => queuedOperation.type === 'fix')
    .map((queuedOperation) => pick(queuedOperation, ['lat', 'lng', 'accuracyMeters', 'at']));
}

/** Makes the request of each operation, and stores its response in the cache. */
export class OperationTransport {
  private readonly heartbeatMutex = new Mutex();
  private lastUpload: { flightId: string; hasPosition: boolean; sentAt: number } | null = null;
  private paceRequestedAt = 0;

  constructor(
    private readonly store: FlightStore,
    private readonly cache: FlightCache,
    private readonly access: LocationAccessMonitor,
  ) {}

  async sendBatch(batch: Batch): Promise<Rejection | void> {
    const [operation] = batch;
    if (operation.flightId === null) return sendStaffOperation(this.store, operation);
    const { flightId, at } = operation;
    switch (operation.type) {
      case 'score':
        return this.sendScore(operation);
      case 'confirm_card':
        await api.confirmCard({ path: { roundId: operation.roundId }, body: { confirmedAt: at } });
        return this.cache.storeResponse(flightId, ({ scorecard }) => ({
          scorecard: {
            ...scorecard,
            players: scorecard.players.map((card) => applyScoreOperation(card, operation)),
          },
        }));
      case 'fix':
        return this.uploadFixes(flightId, listFixes(batch));
      case 'tee_off':
      case 'finish':
      case 'resume':
      case 'return_to_waiting':
        return this.sendCommand(flightId, { id: operation.commandId, type: operation.type, at });
      case 'set_hole': {
        const { commandId: id, type, holeNumber } = operation;
        return this.sendCommand(flightId, { id, type, at, holeNumber });
      }
      case 'undo_command': {
        const path = { flightId, commandId: operation.commandId };
        return this.cache.storeFlight((await api.undoFlightCommand({ path })).data);
      }
      case 'leave':
        await api.leaveFlight({ path: { flightId } });
        return this.cache.closeFlight(flightId);
      case 'call_for_help': {
        const { callId, reason, position } = operation;
        const body = { reason, position, calledAt: at };
        const { data } = await api.callForHelp({ path: { flightId, callId }, body });
        return this.store.setState({ savedHelpStatus: data });
      }
      case 'cancel_help_call': {
        const { data } = await api.cancelHelpCall({ path: { flightId, callId: operation.callId } });
        return this.store.setState({ savedHelpStatus: data });
      }
      case 'reply': {
        const { messageId: id, readMessageIds = [] } = operation;
        const body = { id, body: operation.body, sentAt: at, readMessageIds };
        await api.sendReply({ path: { flightId }, body });
        const { data: messages } = await api.listMessages({ path: { flightId } });
        return this.cache.storeMessages(flightId, messages);
      }
      case 'acknowledge_message': {
        const path = { flightId, messageId: operation.messageId };
        const { data } = await api.acknowledgeMessage({ path, body: { at } });
        return this.cache.storeMessages(flightId, [data]);
      }
      case 'answer_skip': {
        const path = { flightId, messageId: operation.messageId };
        const { data } = await api.answerSkipRequest({
          path,
          body: { at, answer: operation.answer },
        });
        // The flight's first answer is final, and it can be another player's.
        if (data.skipAnswer === 'accepted') await this.cache.storeAcceptedSkip(operation);
        return this.cache.storeMessages(flightId, [data]);
      }
      case 'acknowledge_suspension': {
        const { suspensionId } = operation;
        await api.acknowledgeSuspension({ path: { flightId, suspensionId }, body: { at } });
        return this.cache.storeSuspensionAcknowledgement(operation);
      }
    }
  }

  /** An empty batch, which returns the device's role and new messages, and reports lost access. */
  sendHeartbeatIfDue(flightId: string): Promise<void> {
    // The background task must also wait for a heartbeat that is already under way.
    return runExclusive(this.heartbeatMutex, async () => {
      const isDue =
        this.lastUpload?.flightId !== flightId ||
        this.lastUpload.hasPosition !== this.access.isGranted() ||
        Math.abs(Date.now() - this.lastUpload.sentAt) >= HEARTBEAT_INTERVAL_MS;
      const isOpen = this.store.getState().cachedFlight?.flight.id === flightId;
      if (isDue && isOpen) await this.uploadFixes(flightId, []);
    });
  }

  private async uploadFixes(flightId: string, fixes: Fix[]): Promise<void> {
    const { cachedFlight, progress } = this.store.getState();
    const flight = cachedFlight?.flight;
    const version = flight?.id === flightId ? flight.version : undefined;
    const hasPosition = this.access.isGranted();
    const sentAt = Date.now();
    const isHoleChange = progress.holeLogs.length !== flight?.progress.holeLogs.length;
    const isPaceDue = isHoleChange || Math.abs(sentAt - this.paceRequestedAt) >= PACE_INTERVAL_MS;
    const needsPace = focusManager.isFocused() && isPaceDue;
    // A field with its default value is omitted, because a round has about 1,000 uploads.
    const { data } = await api.uploadFixes({
      body: {
        flightId,
        fixes,
        version,
        ...(!hasPosition && { hasPosition }),
        ...(needsPace && { needsPace }),
      },
    });
    if (needsPace) this.paceRequestedAt = sentAt;
    // Only after a success, so that heartbeats fetch the messages while a batch keeps failing.
    this.lastUpload = { flightId, hasPosition, sentAt };
    await this.cache.storeFixResult(flightId, fixes, data);
  }

  private async sendCommand(flightId: string, body: api.FlightCommandRequest): Promise<void> {
    const { data } = await api.sendFlightCommand({ path: { flightId }, body });
    await this.cache.storeFlight(data);
  }

  private async sendScore(operation: Operation & { type: 'score' }): Promise<Rejection | void> {
    const { flightId, roundId, holeNumber, firstHoleNumber, changes, at } = operation;
    const { data } = await api.saveScore({
      path: { roundId, holeNumber },
      body: { ...changes, editedAt: at, firstHoleNumber },
    });
    if (data.isLate) return 'late_score';
    await this.cache.storeScoreEntry(flightId, { roundId, entry: data.entry });
    // The server moves a score whose card has another starting hole by now.
    const savedOperation = { ...operation, holeNumber: data.entry.holeNumber };
    await this.cache.storeInputs(flightId, listFlightInputs(flightId, [savedOperation]));
  }
}
