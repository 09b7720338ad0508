import type { CourseDraft, LatLng, TeeSet } from '@fairpace/domain';

export interface HoleLayout {
  par: number;
  strokeIndex: number;
  /** The back tee, each dogleg and the green's centre, as "east,north" in metres from the clubhouse. */
  route: string;
  /** Metres from the back tee. A negative value puts the bunker left of the fairway. */
  fairwayBunkers: number[];
  /** Clock positions around the green; 6 is its front. */
  greenBunkers: number[];
}

export interface CourseLayout extends Pick<
  CourseDraft,
  'name' | 'town' | 'holeCount' | 'halfwayBreak' | 'proShopPhone'
> {
  clubhouse: LatLng;
  /** From the back tee to the forward tee. */
  teeSets: TeeSet[];
  holes: HoleLayout[];
  /** The control points of each shoreline, in the notation of `route`. " | " starts an island. */
  lakes: string[];
  /** From 0 on open land to 1 in parkland. */
  treeShare: number;
}

/** One row of a layout table. */
export function defineHole(
  par: number,
  strokeIndex: number,
  route: string,
  fairwayBunkers: number[],
  greenBunkers: number[],
): HoleLayout {
  return { par, strokeIndex, route, fairwayBunkers, greenBunkers };
}
