import type { ComponentType } from 'react';

import type { SocketClient } from '@/api/socketClient';

import type { BrowserService } from './browser/types';
import type { CrashReporter } from './crashReports/types';
import type { FeedbackService } from './feedback/types';
import type { FileService } from './files/types';
import type { LinkService } from './links/types';
import type { Locator } from './location/locator';
import type { MapViewProps } from './map/types';
import type { OutboxClientStore } from './flight/outbox/outboxClient';
import type { FlightRuntime } from './flight/flightRuntime';
import type { SessionService } from './session/sessionService';

/** What an entry point passes to `App`. */
export interface Services {
  session: SessionService;
  socket: SocketClient;
  MapView: ComponentType<MapViewProps>;
  files: FileService;
  feedback: FeedbackService;
  crashReporter: CrashReporter;
  /** Null in the staff console, whose navigator reads the page's URL. */
  links: LinkService | null;
  /** Null in the phone app. */
  browser: BrowserService | null;
  /** Null in the staff console: a computer's position is too coarse. */
  locator: Locator | null;
  /** Null in the staff console, where nobody plays a round. */
  flightRuntime: FlightRuntime | null;
  /** In the phone app, the store of `flightRuntime`. */
  outboxClientStore: OutboxClientStore;
}
