import { findTemporaryGreen, type FlagPosition, isFlagOnGreen } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { ConditionsRepository } from './conditions.repository.ts';
import type { CourseSetup } from '../courseSetup.schemas.ts';
import { FlagsRepository } from './flags.repository.ts';
import { getLocalDate } from '../localTime.ts';

type DatedFlag = FlagPosition & { date: string };

/** Keeps each flag on the green that its hole has on the flag's date. */
@Injectable()
export class FlagPlacement {
  constructor(
    private readonly flags: FlagsRepository,
    private readonly conditions: ConditionsRepository,
  ) {}

  async listFlagsOffGreens<Flag extends DatedFlag>(
    { course, holeIds }: CourseSetup,
    flags: Flag[],
  ): Promise<Flag[]> {
    const conditions = await this.conditions.listConditions(holeIds);
    return flags.filter((flag) => {
      const temporaryGreen = findTemporaryGreen(
        conditions,
        holeIds[flag.holeNumber - 1],
        flag.date,
      );
      return !isFlagOnGreen(
        flag,
        course.holes.map((hole) => ({ ...hole, ...temporaryGreen })),
      );
    });
  }

  /** Past flags stay. */
  async deleteFlagsOffGreens(setup: CourseSetup): Promise<void> {
    const today = getLocalDate(Date.now(), setup.course.timeZone);
    const flags = await this.flags.listFlagsFromDate(setup.id, today);
    await this.flags.deleteFlags(await this.listFlagsOffGreens(setup, flags));
  }
}
