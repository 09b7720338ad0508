import {
  type CourseDraft,
  type CourseProblem,
  isNineRepeated,
  joinNines,
  listChangedHoleNumbers,
  setHoleCount,
  suggestStrokeIndexes,
} from '@fairpace/domain';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button, SectionHeading, SegmentedChoice, TileGrid, useConfirm } from '@/components/common';
import { HOLE_COUNT_OPTIONS } from '@/components/forms';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { formatDistance, joinDetails } from '@/utils';

import { describeTotals } from '../courseWording';
import HolesTable from './HolesTable';
import { calculateTotals } from './holeTotals';
import NineNameField from '../details/NineNameField';
import type { CourseForm } from '../useCourseForm';

interface HolesTabProps {
  form: CourseForm;
  problems: CourseProblem[];
}

function repeatFirstNine(course: CourseDraft): CourseDraft {
  return joinNines({ course, nineIndex: 0 }, { course, nineIndex: 0 });
}

export default function HolesTab({ form, problems }: HolesTabProps): ReactElement {
  const { control, draft, editDraft } = form;
  const confirm = useConfirm();
  const unit = useDistanceUnit();
  const { lengthMeters } = calculateTotals(draft.holes);

  async function editBackNine(
    verb: 'Remove' | 'Replace',
    edit: (course: CourseDraft) => CourseDraft,
  ): Promise<void> {
    const isBackNineEmpty = listChangedHoleNumbers(draft, setHoleCount(draft, 9)).length === 0;
    const confirmation = {
      title: `${verb} holes 10–18?`,
      message:
        'Unless another course plays them, what you entered and drew for these holes will be lost.',
      confirmLabel: verb,
      isDestructive: true,
    };
    if (isBackNineEmpty || (await confirm(confirmation))) editDraft(edit);
  }

  const actions = (
    <>
      {draft.holes.some(({ strokeIndex }) => strokeIndex === null) && (
        <Button
          label="Suggest stroke indexes"
          icon="auto-fix"
          variant="tonal"
          onPress={() =>
            editDraft((course) => ({ ...course, holes: suggestStrokeIndexes(course.holes) }))
          }
        />
      )}
      {!isNineRepeated(draft) && (
        <Button
          label="Repeat 1–9 as 10–18"
          variant="outlined"
          onPress={() => editBackNine('Replace', repeatFirstNine)}
        />
      )}
      <SegmentedChoice
        label="Number of holes"
        options={HOLE_COUNT_OPTIONS}
        value={draft.holeCount}
        onChange={(count) =>
          count !== draft.holeCount &&
          editBackNine('Remove', (course) => setHoleCount(course, count))
        }
      />
    </>
  );

  return (
    <>
      <SectionHeading
        title={describeTotals(draft.holes) || 'Copy your scorecard'}
        subtitle={joinDetails(
          lengthMeters > 0 && formatDistance(lengthMeters, unit),
          'An empty par time is 11, 14 or 17 min for par 3, 4 or 5.',
        )}
        trailing={actions}
      />
      <TileGrid minTileWidth={460}>
        {chunk(draft.holes, 9).map((holes, index) => (
          <HolesTable
            key={index}
            title={index === 0 ? 'Holes 1–9' : 'Holes 10–18'}
            control={control}
            holes={holes}
            problems={problems}
          >
            <NineNameField form={form} nineIndex={index} />
          </HolesTable>
        ))}
      </TileGrid>
    </>
  );
}
