import {
  applyFlightInput,
  applyFlightInputs,
  type FlightContext,
  type FlightInput,
  type FlightProgress,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { chunk } from 'es-toolkit';

import { CoursesService } from '../courses/courses.service.ts';
import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import { Database } from '../database/database.ts';
import { FlightsNotifier } from './flights.notifier.ts';
import {
  createFlightWrite,
  type FlightChange,
  type FlightState,
  type FlightWrite,
} from './flightState.ts';
import { FlightStatesRepository, requireFlight } from './flightStates.repository.ts';
import { FlightWritesRepository } from './flightWrites.repository.ts';
import { releaseUserDevice } from './primaryDevice.ts';

const TIMEOUT_BATCH_SIZE = 200;

type CreateChange = (state: FlightState, context: FlightContext) => FlightChange;

@Injectable()
export class FlightProgressService {
  constructor(
    private readonly database: Database,
    private readonly states: FlightStatesRepository,
    private readonly writes: FlightWritesRepository,
    private readonly courses: CoursesService,
    private readonly notifier: FlightsNotifier,
  ) {}

  async createContext(state: FlightState): Promise<FlightContext> {
    const course = await this.courses.getPublishedCourse(state.courseId, state.courseRevision);
    return {
      plan: state.plan,
      suspensions: state.suspensions,
      holes: course.holes,
      halfwayBreak: course.halfwayBreak,
      utcOffsetMinutes: getUtcOffsetMinutes(state.plan.teeTime, course.timeZone),
    };
  }

  /** Joins the caller's transaction. A flight of a draft event ignores inputs. */
  async applyInputs(flightId: string, inputs: readonly FlightInput[]): Promise<FlightProgress> {
    const { after } = await this.changeFlight(flightId, ({ isDraft, progress }, context) =>
      isDraft ? {} : { progress: applyFlightInputs(progress, inputs, context) },
    );
    return after.progress;
  }

  /** Locks the flight, stores the change and emits `flight:update`. */
  async changeFlight(flightId: string, createChange: CreateChange): Promise<FlightWrite> {
    const [write] = await this.changeFlights([flightId], createChange);
    return requireFlight(write, flightId);
  }

  /** Deletes every position of the user. Joins the caller's transaction. */
  async erasePositions(userId: string): Promise<void> {
    await this.changeFlights(await this.states.listUserFlightIds(userId), (state, context) => ({
      primaryDevice: releaseUserDevice(state.primaryDevice, userId),
      ...(state.lastFixUserId === userId && {
        lastFixUserId: null,
        progress: applyFlightInput(state.progress, { type: 'clear_position' }, context),
      }),
    }));
    await this.states.deleteUserFixes(userId);
  }

  /** Idempotent and done under row locks, so every process can run it. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async abandonInactiveFlights(): Promise<void> {
    const at = Date.now();
    const flightIds = await this.states.listInactiveFlightIds(at);
    for (const batch of chunk(flightIds, TIMEOUT_BATCH_SIZE)) {
      await this.changeFlights(batch, ({ progress }, context) => ({
        progress: applyFlightInput(progress, { type: 'check_timeout', at }, context),
      }));
    }
  }

  private changeFlights(flightIds: string[], createChange: CreateChange): Promise<FlightWrite[]> {
    return this.database.runInTransaction(async () => {
      await this.states.lockFlights(flightIds);
      const writes: FlightWrite[] = [];
      for (const state of await this.states.listStates(flightIds))
        writes.push(createFlightWrite(state, createChange(state, await this.createContext(state))));

      await this.writes.writeFlights(writes.filter(({ before, after }) => after !== before));
      this.notifier.notifyWrites(writes);
      return writes;
    });
  }
}
