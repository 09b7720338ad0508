import type { LatLng, Timestamp, TrackingStopReason, TrackingTimers } from '@fairpace/domain';

import type { Course, FlagPosition, Flight, Message, Scorecard } from '@/api/generated';
import type { SocketClient } from '@/api/socketClient';

import type { CrashReporter } from '../crashReports/types';
import type { FeedbackService } from '../feedback/types';
import type { LocationService } from '../location/types';
import type { NotificationService } from '../notifications/types';
import type { SessionService } from '../session/sessionService';

/** The open flight as it is stored on the phone. It holds no change that is still in the outbox. */
export interface CachedFlight {
  flight: Flight;
  course: Course;
  flags: FlagPosition[];
  scorecard: Scorecard;
  messages: Message[];
  /** When the server last reported the flight's state. */
  syncedAt: Timestamp;
  /** Null until the user opens the flight on this device. */
  tracking: { timers: TrackingTimers; stopReason: TrackingStopReason | null } | null;
  alertedIds: string[];
  acknowledgedSuspensionIds: string[];
  /** Where the shot that is being measured was played from. It never leaves the phone. */
  shotStart?: LatLng | null;
}

export type TrackingStatus = 'not_started' | 'tracking' | TrackingStopReason;

export interface FlightServices {
  session: SessionService;
  socket: SocketClient;
  feedback: FeedbackService;
  crashReporter: CrashReporter;
  location: LocationService;
  notifications: NotificationService;
}
