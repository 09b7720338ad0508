import type { LatLng } from '../geometry/index.ts';
import type { SceneryShape } from './scenery.ts';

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

export interface UnassignedArea extends Area {
  type: 'green' | 'tee' | 'fairway' | HazardType;
}

/** A hole line without a number. It can run in either direction. */
export interface UnassignedLine {
  type: 'line';
  points: LatLng[];
  par: number | null;
  strokeIndex: number | null;
}

/** An imported outline or line that belongs to no hole yet. */
export type UnassignedShape = UnassignedArea | UnassignedLine;

export interface TeePoint {
  teeSetId: string;
  point: LatLng;
}

export const GENDERS = ['men', 'women'] as const;
export type Gender = (typeof GENDERS)[number];

export interface Rating {
  courseRating: number | null;
  slope: number | null;
}

/** One tee set's card for one gender. Its own rating is for all holes of the course. */
export interface TeeCard extends Rating {
  /** The first and the second nine of an 18-hole course. */
  nineRatings?: Rating[];
  /** Indexed by hole number - 1. A null or absent entry selects the hole's own value. */
  pars?: (number | null)[];
  strokeIndexes?: (number | null)[];
}

/** Its own card is the men's, which also applies to women while `womensCard` is unset. */
export interface TeeSet extends TeeCard {
  id: string;
  name: string;
  colour: TeeColour;
  /** The printed lengths, indexed by hole number - 1. */
  lengthsMeters?: (number | null)[];
  womensCard?: TeeCard | null;
}

/** Nine physical holes of a club, which any of its courses can play. */
export interface Nine {
  id: string;
  /** Empty where the hole numbers suffice. */
  name: string;
}

export interface NineDraft extends Pick<Nine, 'name'> {
  /** Without it, the server identifies the nine by its greens or creates it. */
  id?: string;
}

export interface GroupSizeFactors {
  twoBall: number;
  threeBall: number;
  fourBall: number;
}

/** Multipliers of each hole's par time. */
export interface ParTimeFactors {
  walking: GroupSizeFactors;
  carts: GroupSizeFactors;
}

export const HOLE_CONDITION_TYPES = ['closed', 'temporary_green'] as const;

/** Applies from `firstDate` to `lastDate` inclusive. */
export interface HoleCondition {
  id: string;
  holeId: string;
  type: (typeof HOLE_CONDITION_TYPES)[number];
  firstDate: string;
  lastDate: string;
  /** The centre of a temporary green, otherwise null. */
  greenCentre: LatLng | null;
}

/** A hole of a published course. */
export interface Hole {
  /** Identifies the physical hole, in every course and loop that plays it. */
  id: string;
  /** What users call the hole: "Red 4" on a named nine, otherwise its number. */
  label: string;
  /** The position on the course, from 1. */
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

/** A hole without the outlines that only maps and distances need. They are most of its size. */
export type PlayingHole = Omit<Hole, 'fairways' | 'hazards'>;

type NullableInDraft =
  'par' | 'strokeIndex' | 'parTimeMin' | 'tee' | 'centreLine' | 'greenCentre' | 'greenPolygon';

/** A hole in Course setup, where values can still be missing. */
export type HoleDraft = Omit<Hole, NullableInDraft | 'id' | 'label'> & {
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
  /** One entry for each nine holes, in order. A nine that is played twice is listed twice. */
  nines?: NineDraft[];
  teeSets: TeeSet[];
  parTimeFactors?: ParTimeFactors | null;
  halfwayBreak: HalfwayBreak | null;
  proShopPhone: string | null;
  /** The credit that maps of the course must show. */
  attribution: string | null;
  scenery?: SceneryShape[];
  unassignedShapes?: UnassignedShape[];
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
