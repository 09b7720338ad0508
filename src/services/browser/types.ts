import type { ComponentType } from 'react';

import type { ShapeEditorProps } from '../map/editor/types';

export interface PrintedPlayer {
  id: string;
  name: string;
  playingHandicap: string;
  teeSetName: string;
}

export interface PrintedFlight {
  id: string;
  teeTime: string;
  /** "1", or "7A" in a shotgun start. */
  startHole: string;
  code: string;
  joinUrl: string;
  players: PrintedPlayer[];
}

export interface FlightsPrintJob {
  /** Only `flightCards` shows the codes. */
  layout: 'startSheet' | 'playerList' | 'flightCards';
  title: string;
  subtitle: string;
  flights: PrintedFlight[];
}

export interface PrizeSection {
  title: string;
  prizes: { prize: string; winner: string; result: string }[];
}

export interface PrizesPrintJob {
  layout: 'prizeSheet';
  title: string;
  subtitle: string;
  isProvisional: boolean;
  /** Explains why a prize can differ from the position in the result. */
  isOnePrizePerPlayer: boolean;
  sections: PrizeSection[];
}

export interface PrintedBooking extends Pick<PrintedFlight, 'id' | 'teeTime' | 'code' | 'joinUrl'> {
  teeName: string;
  names: string;
  detail: string;
}

export interface TeeSheetPrintJob {
  layout: 'teeSheet';
  title: string;
  subtitle: string;
  bookings: PrintedBooking[];
}

export interface PosterPrintJob {
  layout: 'poster';
  title: string;
  code: string;
  joinUrl: string;
}

export interface ReportPrintJob {
  layout: 'weeklyReport';
  title: string;
  subtitle: string;
  items: { label: string; value: string; detail: string }[];
  days: { name: string; flightCount: number; round: string; waiting: string }[];
  /** The measured holes, with their mean minutes of play over par time and of waiting. */
  holes: { label: string; delayMinutes: number; waitMinutes: number }[];
}

export type PrintJob =
  ReportPrintJob | FlightsPrintJob | PrizesPrintJob | TeeSheetPrintJob | PosterPrintJob;

/** What only the console in a computer's browser can do. */
export interface BrowserService {
  /** Without a trailing slash. */
  consoleUrl: string;
  /** The `token` in the fragment of the page's URL. */
  getFragmentToken: () => string | null;
  /** Replaces the page's URL with `consoleUrl`, without navigating. */
  resetUrl: () => void;
  /** `path` is relative to `consoleUrl`. */
  openPhoneApp: (path: string) => void;
  toggleFullScreen: () => Promise<void>;
  printDocument: (job: PrintJob) => Promise<void>;
  /** Makes the browser ask before it leaves the page. Returns a function that undoes that. */
  preventUnload: () => () => void;
  /** For `CourseMap`'s `editor`. */
  ShapeEditor: ComponentType<ShapeEditorProps>;
}
