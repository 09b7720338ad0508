import { type PlayingHole, MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';

import type { CourseSearchResult, PublishedCourse } from '#server/courses/courses.schemas';
import type { JoinEventRequest } from '#server/events/joining/joining.schemas';
import type { Flight } from '#server/flights/schemas/flights.schemas';

import { type ApiClient, ApiResponseError } from '../apiClient.ts';
import { isUnauthorizedError, signIn, signInGolfer } from './accounts.ts';
import { bookPlans, type SheetGroup } from './bookings.ts';
import { listEventEntries } from './eventFlights.ts';
import { finishPreviousFlight, joinBooking } from './bookedRound.ts';
import { SimulatedPhone } from './simulatedPhone.ts';
import { listPlannedFlights, type PlannedFlight } from './teeSheet.ts';

/** A restart completes the flights that should have finished this recently. Older ones time out. */
const CATCH_UP_WINDOW_MS = 30 * MS_PER_MINUTE;
const BOOKING_WINDOW_MS = 6 * MS_PER_HOUR;

function isClientError(error: unknown): boolean {
  return error instanceof ApiResponseError && error.status < 500 && !isUnauthorizedError(error);
}

/** Keeps one course's tee sheet in play through the public API. */
export class CourseSimulator {
  /** By tee time. Null for a group without a phone, and for a flight whose request the server refused. */
  private readonly phones = new Map<Timestamp, SimulatedPhone | null>();
  private sheetGroups = new Map<Timestamp, SheetGroup | undefined>();

  private constructor(
    private readonly api: ApiClient,
    private readonly marshalApi: ApiClient,
    private readonly course: PublishedCourse,
    private readonly eventEntries: ReadonlyMap<Timestamp, JoinEventRequest>,
  ) {}

  static async connectToCourse(
    api: ApiClient,
    courseName: string,
    marshalEmail: string,
  ): Promise<CourseSimulator> {
    const golferApi = await signInGolfer(api, courseName, 0);
    const searchPath = `/courses?search=${encodeURIComponent(courseName)}`;
    const [result] = await golferApi.sendRequest<CourseSearchResult[]>('GET', searchPath);
    if (!result) throw new Error(`No published course matches courseName "${courseName}"`);
    const course = await golferApi.sendRequest<PublishedCourse>('GET', `/courses/${result.id}`);
    return new CourseSimulator(
      api,
      await signIn(api, marshalEmail),
      course,
      await listEventEntries(api, course.id),
    );
  }

  /** Positions go first, so that the course map fills before the scorecards do. */
  async playUntil(now: Timestamp): Promise<void> {
    const upcomingPlans = listPlannedFlights(
      this.course.holes,
      now - CATCH_UP_WINDOW_MS,
      now + BOOKING_WINDOW_MS,
    );
    const openPlans = upcomingPlans.filter(({ teeTime }) => !this.eventEntries.has(teeTime));
    if (openPlans.some(({ teeTime }) => !this.sheetGroups.has(teeTime)))
      this.sheetGroups = await bookPlans(this.marshalApi, this.course, openPlans);

    const plans = upcomingPlans.filter(({ teeTime }) => teeTime <= now);
    for (const teeTime of this.phones.keys())
      if (!plans.some((plan) => plan.teeTime === teeTime)) this.phones.delete(teeTime);

    await Promise.all(
      plans.map((plan) => this.runOnPhone(plan, (phone) => phone.sendProgress(now))),
    );
    await Promise.all(plans.map((plan) => this.runOnPhone(plan, (phone) => phone.sendScores(now))));
  }

  /** A 4xx response, as after an organiser closes the flight's event, stops only that flight. */
  private async runOnPhone(
    plan: PlannedFlight<PlayingHole>,
    action: (phone: SimulatedPhone) => Promise<void>,
  ): Promise<void> {
    const { teeTime } = plan;
    try {
      if (!this.phones.has(teeTime)) this.phones.set(teeTime, await this.startPhone(plan));
      const phone = this.phones.get(teeTime);
      if (phone) await action(phone);
    } catch (error) {
      if (!isClientError(error)) throw error;
      console.warn(
        `Stopped the flight with teeTime ${new Date(teeTime).toISOString()}: ${String(error)}`,
      );
      this.phones.set(teeTime, null);
    }
  }

  private async startPhone(plan: PlannedFlight<PlayingHole>): Promise<SimulatedPhone | null> {
    const eventEntry = this.eventEntries.get(plan.teeTime);
    const group = plan.hasPosition ? this.sheetGroups.get(plan.teeTime) : undefined;
    if (!eventEntry && !group) return null;

    const api = await signInGolfer(this.api, this.course.name, plan.accountIndex);
    await finishPreviousFlight(api, plan.teeTime);
    const flight = group
      ? await joinBooking(api, group)
      : await api.sendRequest<Flight>('POST', '/event-entries', eventEntry);
    if (flight.deviceRole === 'standby')
      await api.sendRequest('PUT', `/flights/${flight.id}/primary-device`);
    return new SimulatedPhone(api, plan, flight);
  }
}
