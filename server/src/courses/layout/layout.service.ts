import type { CourseDraft, Nine, TeeSet } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { differenceWith, isEqual, uniq } from 'es-toolkit';

import type { CourseHoleRow } from './holeRows.ts';
import { LayoutRepository } from './layout.repository.ts';
import { planHoleRows } from './planHoleRows.ts';
import { resolveNines } from './resolveNines.ts';

interface CourseKey {
  id: string;
  clubId: string;
}

/** Stores a course's holes as its club's nines. The caller holds the club's lock. */
@Injectable()
export class LayoutService {
  constructor(private readonly repository: LayoutRepository) {}

  /** Returns the ids of the other courses that changed with it. */
  async saveHoles(
    { id: courseId, clubId }: CourseKey,
    course: CourseDraft,
    before: { nines: Nine[]; teeSets: TeeSet[] } = { nines: [], teeSets: [] },
  ): Promise<string[]> {
    const clubNines = await this.repository.listClubNines(clubId);
    const nines = resolveNines(await this.removeForeignNineIds(clubId, course), {
      courseId,
      currentNines: before.nines,
      clubNines,
    });
    for (const nine of nines) await this.repository.upsertNine(clubId, nine);

    const stored = {
      holes: await this.repository.listHoles(nines.map(({ id }) => id)),
      courseHoles: await this.repository.listCourseHoles(courseId),
      teeSets: before.teeSets,
    };
    const planned = planHoleRows(courseId, { ...course, nines }, stored);
    const changedHoles = differenceWith(planned.holes, stored.holes, isEqual);
    await this.repository.upsertHoles(changedHoles);
    await this.repository.replaceCourseHoles(courseId, planned.courseHoles);
    const retimedHoleIds = await this.spreadParTimes(stored.courseHoles, planned.courseHoles);
    await this.deleteUnusedNines(clubId);

    const retimedHoles = planned.holes.filter(({ id }) => retimedHoleIds.includes(id));
    const changedNines = clubNines.filter(
      ({ id, name }) =>
        nines.some((nine) => nine.id === id && nine.name !== name) ||
        [...changedHoles, ...retimedHoles].some(({ nineId }) => nineId === id),
    );
    return uniq(changedNines.flatMap(({ courseIds }) => courseIds)).filter((id) => id !== courseId);
  }

  deleteUnusedNines(clubId: string): Promise<void> {
    return this.repository.deleteUnusedNines(clubId);
  }

  /** A course that was copied from another club gets nines of its own. */
  private async removeForeignNineIds(clubId: string, course: CourseDraft): Promise<CourseDraft> {
    const { nines = [] } = course;
    const foreignIds = await this.repository.listForeignNineIds(
      clubId,
      nines.flatMap(({ id }) => id ?? []),
    );
    return {
      ...course,
      nines: nines.map(({ id, name }) => (id && foreignIds.includes(id) ? { name } : { id, name })),
    };
  }

  /** A hole takes as long in one combination as in another. Returns the ids of the retimed holes. */
  private async spreadParTimes(before: CourseHoleRow[], after: CourseHoleRow[]): Promise<string[]> {
    const holeIds = [];
    for (const row of before) {
      const newRow = after[row.number - 1];
      if (newRow?.holeId !== row.holeId || newRow.parTimeMin === row.parTimeMin) continue;
      await this.repository.spreadParTime(row, newRow.parTimeMin);
      holeIds.push(row.holeId);
    }
    return holeIds;
  }
}
