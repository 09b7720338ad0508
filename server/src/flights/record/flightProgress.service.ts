import {
  applyFlightInput,
  type FlightContext,
  type FlightProgress,
  INITIAL_TRACKING_STATE,
  listFlightHoles,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { chunk } from 'es-toolkit';

import { CoursesService } from '../../courses/courses.service.ts';
import { getUtcOffsetMinutes } from '../../courses/localTime.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { JobRunner } from '../../jobs/jobRunner.ts';
import { UNDOABLE_COMMAND_TYPES } from '../schemas/commands.schemas.ts';
import { FlightsNotifier } from '../state/flights.notifier.ts';
import {
  createFlightWrite,
  type FlightChange,
  type FlightState,
  type FlightWrite,
} from '../state/flightState.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { FlightStatesRepository } from '../state/flightStates.repository.ts';
import { FlightWritesRepository } from '../state/flightWrites.repository.ts';
import { releaseUserDevice } from '../state/primaryDevice.ts';
import { FlightInputsRepository } from './flightInputs.repository.ts';
import {
  type CommandAuthor,
  FlightRecordService,
  type NewCommand,
} from './flightRecord.service.ts';

const TIMEOUT_BATCH_SIZE = 200;
const UNNAMED_PLAYER: CommandAuthor = { userId: null, role: 'player' };

type CreateChange = (
  state: FlightState,
  context: FlightContext,
) => FlightChange | Promise<FlightChange>;

@Injectable()
export class FlightProgressService {
  constructor(
    private readonly database: Database,
    private readonly states: FlightStatesRepository,
    private readonly writes: FlightWritesRepository,
    private readonly inputs: FlightInputsRepository,
    private readonly records: FlightRecordService,
    private readonly courses: CoursesService,
    private readonly notifier: FlightsNotifier,
    private readonly jobs: JobRunner,
  ) {}

  async createContext(state: FlightState): Promise<FlightContext> {
    const course = await this.courses.getPublishedCourse(state.courseId, state.courseRevision);
    return {
      plan: state.plan,
      suspensions: state.suspensions,
      holes: listFlightHoles(course, state.plan, state.playDate),
      halfwayBreak: course.halfwayBreak,
      utcOffsetMinutes: getUtcOffsetMinutes(state.plan.teeTime, course.timeZone),
      isWithoutPhone: state.playerIds.length === 0,
    };
  }

  /** Stores and applies commands. Joins the caller's transaction. A draft's flight ignores them. */
  async applyInputs(
    flightId: string,
    commands: readonly NewCommand[],
    author = UNNAMED_PLAYER,
  ): Promise<FlightProgress> {
    const { after } = await this.changeFlight(flightId, this.createInputChange(commands, author));
    return after.progress;
  }

  /** `applyInputs` for a player's input, when the caller's transaction has locked the flight. */
  async applyInputToLockedFlight(flightId: string, command: NewCommand): Promise<void> {
    await this.changeLockedFlights([flightId], this.createInputChange([command], UNNAMED_PLAYER));
  }

  /** Recalculates the flight as if the command had never been sent. Idempotent. */
  async undoCommand(flightId: string, commandId: string): Promise<void> {
    await this.changeFlight(flightId, async (state, context) => {
      const command = await this.inputs.findCommand(flightId, commandId);
      if (!command)
        throw new ApiError('not_found', `Flight ${flightId} has no command with id ${commandId}`);
      if (command.undoneAt !== null) return {};
      const isUndoableType = UNDOABLE_COMMAND_TYPES.some((type) => type === command.input.type);
      if (!isUndoableType || command.isInBaseline || state.isBaselinePending)
        throw new ApiError('command_not_undoable', `Command ${commandId} is final`);

      await this.inputs.markCommandsUndone(flightId, [commandId], Date.now());
      return { ...(await this.records.recalculateRecord(state, context)), isBroadcast: true };
    });
  }

  /** Locks the flight, stores the change and emits `flight:update`. */
  async changeFlight(flightId: string, createChange: CreateChange): Promise<FlightWrite> {
    const [write] = await this.changeFlights([flightId], createChange);
    return requireFlight(write, flightId);
  }

  /** Deletes every position of the user, and changes no hole log. Joins the caller's transaction. */
  async erasePositions(userId: string): Promise<void> {
    const flightIds = await this.states.listUserFlightIds(userId);
    await this.changeFlights(flightIds, (state) => ({
      primaryDevice: releaseUserDevice(state.primaryDevice, userId),
      tracking: INITIAL_TRACKING_STATE,
      isBaselinePending: true,
      ...(state.lastFixUserId === userId && {
        lastFixUserId: null,
        progress: { ...state.progress, lastFix: null },
      }),
    }));
    await this.inputs.eraseUserInputs(userId, flightIds);
  }

  /** Idempotent and done under row locks, so every process can run it. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async abandonInactiveFlights(): Promise<void> {
    const at = Date.now();
    const flightIds = await this.states.listInactiveFlightIds(at);
    await this.jobs.processItems(chunk(flightIds, TIMEOUT_BATCH_SIZE), (batch) =>
      this.changeFlights(batch, ({ progress }, context) => ({
        progress: applyFlightInput(progress, { type: 'check_timeout', at }, context),
      })),
    );
  }

  private createInputChange(commands: readonly NewCommand[], author: CommandAuthor): CreateChange {
    return (state, context) =>
      state.isDraft ? {} : this.records.addInputs(state, context, commands, author);
  }

  private changeFlights(flightIds: string[], createChange: CreateChange): Promise<FlightWrite[]> {
    return this.database.runInTransaction(async () => {
      await this.states.lockFlights(flightIds);
      return this.changeLockedFlights(flightIds, createChange);
    });
  }

  private async changeLockedFlights(
    flightIds: string[],
    createChange: CreateChange,
  ): Promise<FlightWrite[]> {
    const writes: FlightWrite[] = [];
    for (const state of await this.states.listStates(flightIds)) {
      const change = await createChange(state, await this.createContext(state));
      writes.push(createFlightWrite(state, change));
    }

    await this.writes.writeFlights(writes.filter(({ before, after }) => after !== before));
    this.notifier.notifyWrites(writes);
    return writes;
  }
}
