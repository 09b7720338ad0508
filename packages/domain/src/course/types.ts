import type { LatLng } from '../geometry/index.ts';

export const HAZARD_TYPES = ['bunker', 'water'] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

export const TEE_COLOURS = [
  'black',
  'white',
  'yellow',
  'blue',
  'red',
  'orange',
  'green',
  'gold',
  'silver',
] as const;
export type TeeColour = (typeof TEE_COLOURS)[number];

export interface Area {
  polygon: LatLng[];
  /** Parts of `polygon` that do not belong to the area, such as an island in a lake. */
  innerRings: LatLng[][];
}

export interface Hazard extends Area {
  type: HazardType;
}

export interface TeePoint {
  teeSetId: string;
  point: LatLng;
}

export interface TeeSet {
  id: string;
  name: string;
  colour: TeeColour;
  /** The rating for all holes of the course. */
  courseRating: number | null;
  slope: number | null;
}

/** A hole of a published course. */
export interface Hole {
  number: number;
  par: number;
  strokeIndex: number;
  parTimeMin: number;
  tee: LatLng;
  teePoints: TeePoint[];
  teeBoxes: LatLng[][];
  centreLine: LatLng[];
  greenCentre: LatLng;
  greenPolygon: LatLng[];
  fairways: Area[];
  hazards: Hazard[];
}

type NullableInDraft =
  'par' | 'strokeIndex' | 'parTimeMin' | 'tee' | 'centreLine' | 'greenCentre' | 'greenPolygon';

/** A hole in Course setup, where values can still be missing. */
export type HoleDraft = Omit<Hole, NullableInDraft> & {
  [Key in NullableInDraft]: Hole[Key] | null;
};

export interface HalfwayBreak {
  afterHole: number;
  maxMinutes: number;
}

/** A course in Course setup. It has one entry in `holes` for each number up to `holeCount`. */
export interface CourseDraft {
  name: string;
  town: string;
  centre: LatLng | null;
  timeZone: string;
  holeCount: 9 | 18;
  teeIntervalMin: number;
  teeSets: TeeSet[];
  halfwayBreak: HalfwayBreak | null;
  proShopPhone: string | null;
  /** The credit that maps of the course must show. */
  attribution: string | null;
  holes: HoleDraft[];
}

/** A course that has everything needed to play it. */
export interface CompleteCourse extends CourseDraft {
  centre: LatLng;
  holes: Hole[];
}

export interface FlagPosition {
  holeNumber: number;
  point: LatLng;
}

/** A reason why a course cannot be published. */
export interface CourseProblem {
  code:
    | 'missing_value'
    | 'swapped_coordinates'
    | 'far_from_course'
    | 'self_crossing_polygon'
    | 'too_many_vertices'
    | 'implausible_length'
    | 'green_centre_outside'
    | 'detached_centre_line'
    | 'repeated_stroke_index'
    | 'repeated_tee_set_name'
    | 'invalid_rating'
    | 'invalid_halfway_break';
  /** Null for a problem of the whole course. */
  holeNumber: number | null;
  field: keyof HoleDraft | keyof CourseDraft;
  /** In the user's words, without the hole number. */
  message: string;
}
