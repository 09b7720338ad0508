import {
  type FlightCommand,
  type FlightContext,
  getEarlyTeeOffLevel,
  getResumeDeadline,
  MAX_EARLY_TEE_OFF_HOURS,
  MS_PER_HOUR,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import type { Session } from '../../access/sessions.repository.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { ActiveFlightsService } from '../players/activeFlights.service.ts';
import { validateHoleNumber } from '../scheduling/flightPlans.ts';
import { FlightProgressService } from '../record/flightProgress.service.ts';
import type { FlightState } from '../state/flightState.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { createPrimaryDevice } from '../state/primaryDevice.ts';
import { type CommandAuthor, FlightRecordService } from '../record/flightRecord.service.ts';
import { resolveRecordedTime } from '../record/recordedTime.ts';
import type { FlightCommandRequest, StartTimeRequest } from '../schemas/commands.schemas.ts';

const MAX_EARLY_START_MS = 6 * MS_PER_HOUR;

export function rejectDraftFlight({ id, isDraft }: FlightState): void {
  if (isDraft) throw new ApiError('flight_not_live', `The event of flight ${id} has status draft`);
}

function validateCommand(command: FlightCommand, state: FlightState, context: FlightContext): void {
  const { type, at } = command;
  const { plan, progress } = state;
  if (command.type === 'set_hole') validateHoleNumber(context, command.holeNumber);

  const isStart = progress.holeLogs.length === 0 && (type === 'tee_off' || type === 'set_hole');
  if (isStart && getEarlyTeeOffLevel(at, plan) === 'too_early') {
    const limitHours = MAX_EARLY_TEE_OFF_HOURS;
    const message = `at ${at} is over ${limitHours} hours before teeTime ${plan.teeTime}`;
    throw new ApiError('tee_off_too_early', message, { limitHours });
  }
  const deadline = getResumeDeadline(plan.teeTime, context.utcOffsetMinutes);
  if ((type === 'resume' || type === 'return_to_waiting') && at >= deadline)
    throw new ApiError('flight_ended', `at ${at} is past the resume deadline ${deadline}`);
}

@Injectable()
export class FlightCommandsService {
  constructor(
    private readonly database: Database,
    private readonly states: FlightStatesRepository,
    private readonly progress: FlightProgressService,
    private readonly records: FlightRecordService,
    private readonly activeFlights: ActiveFlightsService,
  ) {}

  async executeCommand(
    flightId: string,
    request: FlightCommandRequest,
    author: CommandAuthor,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      if (request.type === 'resume' || request.type === 'return_to_waiting')
        await this.requireNoOtherFlight(flightId, author);

      await this.progress.changeFlight(flightId, async (state, context) => {
        rejectDraftFlight(state);
        const now = Date.now();
        const command = { ...request, at: resolveRecordedTime(request.at ?? now, now) };
        validateCommand(command, state, context);
        return this.records.addInputs(state, context, [command], author);
      });
    });
  }

  /** A flight's record is final once its day has ended. */
  async undoCommand(flightId: string, commandId: string, author: CommandAuthor): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.requireNoOtherFlight(flightId, author);
      const state = await this.states.lockState(flightId);
      const { utcOffsetMinutes } = await this.progress.createContext(state);
      const deadline = getResumeDeadline(state.plan.teeTime, utcOffsetMinutes);
      if (Date.now() >= deadline)
        throw new ApiError('command_not_undoable', `Flight ${flightId} is final since ${deadline}`);
      await this.progress.undoCommand(flightId, commandId);
    });
  }

  async correctStartTime(
    flightId: string,
    request: StartTimeRequest,
    author: CommandAuthor,
  ): Promise<void> {
    await this.progress.changeFlight(flightId, (state, context) => {
      rejectDraftFlight(state);
      const { startedAt } = request;
      const latest = state.progress.holeLogs[0]?.leftAt ?? Date.now();
      const earliest = Math.min(state.plan.teeTime, latest) - MAX_EARLY_START_MS;
      if (startedAt < earliest || startedAt > latest) {
        const message = `startedAt ${startedAt} is outside the range ${earliest} to ${latest}`;
        throw new ApiError('invalid_start_time', message, { earliest, latest });
      }
      const command = { ...request, type: 'correct_start_time', at: Date.now() } as const;
      return this.records.addInputs(state, context, [command], author);
    });
  }

  async claimPrimaryDevice(flightId: string, session: Session): Promise<void> {
    const at = Date.now();
    const command = { type: 'select_device', at, deviceId: session.id } as const;
    const author = { userId: session.userId, role: 'player' } as const;
    await this.progress.changeFlight(flightId, async (state, context) => ({
      ...(await this.records.addInputs(state, context, [command], author)),
      primaryDevice: createPrimaryDevice(session, at),
      isPositionUnavailable: false,
    }));
  }

  /** For a command that can make an ended flight active again. */
  private async requireNoOtherFlight(flightId: string, author: CommandAuthor): Promise<void> {
    if (author.role === 'player' && author.userId !== null)
      await this.activeFlights.requireNoOtherFlight(author.userId, flightId);
  }
}
