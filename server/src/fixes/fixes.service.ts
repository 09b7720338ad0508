import { Injectable } from '@nestjs/common';

import type { Session } from '../access/sessions.repository.ts';
import { FlightProgressService } from '../flights/record/flightProgress.service.ts';
import { FlightsNotifier } from '../flights/state/flights.notifier.ts';
import {
  createFlightWrite,
  type FlightState,
  type FlightWrite,
} from '../flights/state/flightState.ts';
import { requireFlight } from '../errors/requireFlight.ts';
import { getDeviceRole } from '../flights/state/primaryDevice.ts';
import {
  appendInputs,
  canAppendInputs,
  FlightRecordService,
} from '../flights/record/flightRecord.service.ts';
import { resolveRecordedTime } from '../flights/record/recordedTime.ts';
import { MessagesService } from '../messages/messages.service.ts';
import { PaceService } from '../pace/pace.service.ts';
import { FixesRepository } from './fixes.repository.ts';
import type { FixBatch, FixBatchResult } from './fixes.schemas.ts';
import { completeUpload, type FixUpload, listUploadInputs } from './fixUpload.ts';
import { PartnersNotifier } from './partnersNotifier.ts';

@Injectable()
export class FixesService {
  constructor(
    private readonly repository: FixesRepository,
    private readonly progress: FlightProgressService,
    private readonly records: FlightRecordService,
    private readonly notifier: FlightsNotifier,
    private readonly messages: MessagesService,
    private readonly pace: PaceService,
    private readonly partners: PartnersNotifier,
  ) {}

  async uploadFixes(session: Session, batch: FixBatch): Promise<FixBatchResult> {
    const { flightId, version = 0, hasPosition = true } = batch;
    const receivedAt = Date.now();
    const fixes = batch.fixes.map((fix) => ({
      ...fix,
      at: resolveRecordedTime(fix.at, receivedAt),
    }));
    const { state, hasMessages } = requireFlight(
      await this.repository.findFlight(flightId),
      flightId,
    );
    const { before, after } = await this.storeUpload(state, {
      session,
      fixes,
      hasPosition,
      receivedAt,
    });

    const { plan, progress } = after;
    const deviceRole = getDeviceRole(after.primaryDevice, session);
    const needsUpdate =
      version < after.changeVersion || deviceRole !== getDeviceRole(before.primaryDevice, session);
    const pace = batch.needsPace ? await this.pace.getFlightPace(flightId, after) : undefined;
    // With unacknowledged messages, the partners must upload in order to receive them.
    if (pace && !hasMessages && progress.lastFix !== before.progress.lastFix)
      this.partners.sendReport(after, pace, session.userId);
    return {
      deviceRole,
      version: after.version,
      serverTime: Date.now(),
      lastFixAt: progress.lastFix?.at ?? null,
      messages: hasMessages ? await this.messages.listUnacknowledgedMessages(flightId) : [],
      suspensions: after.suspensions,
      pace,
      update: needsUpdate ? { plan, progress } : undefined,
    };
  }

  /** Fixes in order take a versioned write. A conflict or any other upload takes the flight's lock. */
  private async storeUpload(flight: FlightState, upload: FixUpload): Promise<FlightWrite> {
    const inputs = listUploadInputs(flight, upload);
    if (inputs.every(({ type }) => type === 'fix') && canAppendInputs(flight, inputs)) {
      const record = appendInputs(flight, await this.progress.createContext(flight), inputs);
      const write = createFlightWrite(flight, completeUpload(flight, record, upload));
      if (write.after === write.before) return write;
      if (await this.repository.tryWrite(write)) {
        this.partners.sendProgress(write);
        this.notifier.notifyWrites([write]);
        return write;
      }
    }
    const author = { userId: upload.session.userId, role: 'player' } as const;
    return this.progress.changeFlight(flight.id, async (state, context) => {
      const lockedInputs = listUploadInputs(state, upload);
      const record = await this.records.addInputs(state, context, lockedInputs, author);
      return completeUpload(state, record, upload);
    });
  }
}
