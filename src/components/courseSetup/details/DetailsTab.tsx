import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, TileGrid } from '@/components/common';
import {
  listHoleOptions,
  NumberField,
  SelectField,
  SwitchRow,
  TextField,
} from '@/components/forms';
import ParsedField from '@/components/forms/fields/ParsedField';

import ParTimeFactorsCard from './ParTimeFactorsCard';
import TimeZoneField from './TimeZoneField';
import type { CourseForm } from '../useCourseForm';

interface DetailsTabProps {
  form: CourseForm;
}

const DEFAULT_BREAK_MINUTES = 10;

export default function DetailsTab({ form }: DetailsTabProps): ReactElement {
  const { control, draft, editDraft } = form;

  function setHasBreak(hasBreak: boolean): void {
    const afterHole = Math.floor(draft.holeCount / 2);
    const halfwayBreak = hasBreak ? { afterHole, maxMinutes: DEFAULT_BREAK_MINUTES } : null;
    editDraft((course) => ({ ...course, halfwayBreak }));
  }

  return (
    <TileGrid minTileWidth={380}>
      <Card title="Course" subtitle="What golfers see when they start a round">
        <TextField control={control} name="name" label="Course name" autoCapitalize="words" />
        <TextField control={control} name="town" label="Town" autoCapitalize="words" />
        <ParsedField
          control={control}
          name="proShopPhone"
          label="Pro shop phone"
          hint="Optional. For golfers who need to call the club."
          inputMode="tel"
          parseText={(text) => text.trim() || null}
        />
        <TimeZoneField control={control} />
      </Card>
      <Card title="Pace of play" subtitle="How gaps and delays are measured">
        <NumberField
          control={control}
          name="teeIntervalMin"
          label="Tee interval"
          unit="min"
          inputMode="numeric"
          hint="The time between two tee times."
        />
        <SwitchRow
          label="Halfway break"
          hint="A stop at the halfway house does not count against a flight’s pace."
          value={draft.halfwayBreak !== null}
          onChange={setHasBreak}
        />
        {draft.halfwayBreak && (
          <Row gap="md" align="flex-start">
            <SelectField
              control={control}
              name="halfwayBreak.afterHole"
              label="After"
              options={listHoleOptions(draft.holeCount - 1)}
              style={styles.field}
            />
            <NumberField
              control={control}
              name="halfwayBreak.maxMinutes"
              label="At most"
              unit="min"
              inputMode="numeric"
              style={styles.field}
            />
          </Row>
        )}
      </Card>
      <ParTimeFactorsCard form={form} />
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
