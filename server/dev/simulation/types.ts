import type { Hole, Timestamp } from '@fairpace/domain';

export interface SimulationHole extends Pick<Hole, 'number' | 'par' | 'parTimeMin'> {
  /** Playing time that the par time does not allow for. Makes the hole a bottleneck. */
  extraMinutes?: number;
}

/** Multiples of a flight's usual times for its shots and for moving between them. */
export interface StageFactors {
  shots: number;
  moving: number;
}

export interface FlightStart {
  /** Default: the flight's index. */
  id?: string;
  teeTime: Timestamp;
  startHole: number;
  /** Playing time as a multiple of an average flight's. Drawn at random when omitted. */
  paceFactor?: number;
  /** Makes it the slow flight of the day, from the hole with this index in its playing order. */
  slowness?: StageFactors & { fromHoleIndex: number };
  /** No phone shows the group. */
  isUntracked?: boolean;
  /** The server has it from the tee sheet. */
  isBooked?: boolean;
  isTwoBall?: boolean;
  /** The phone stays in the cart. */
  usesCart?: boolean;
  /** On this hole's tee, the flight lets the next one play through. */
  playThroughHoleNumber?: number;
}

/** The shots from one spot: the tee, a landing area on the fairway, or the green. */
export interface PlayedStage {
  /** The spot's position along the hole, from 0 (tee) to 1 (green). */
  progress: number;
  arrivedAt: Timestamp;
  /** Later than `arrivedAt` when the flight ahead was still within range. */
  startedAt: Timestamp;
  endedAt: Timestamp;
}

export interface PlayedHole<CourseHole extends SimulationHole = SimulationHole> {
  hole: CourseHole;
  /** The arrival at this hole's tee. */
  enteredAt: Timestamp;
  /** The arrival at the next tee. */
  leftAt: Timestamp;
  /** The time that the flight really stood still, which the pace rules can only estimate. */
  trueWaitMinutes: number;
  stages: PlayedStage[];
}

export interface SimulatedFlight<
  CourseHole extends SimulationHole = SimulationHole,
> extends FlightStart {
  playedHoles: PlayedHole<CourseHole>[];
}
