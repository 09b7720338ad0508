import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, SegmentedChoice, Text } from '@/components/common';
import { HOLE_COUNT_OPTIONS } from '@/components/forms';
import TeeSetChoice from '@/components/players/TeeSetChoice';

import CourseRow from './CourseRow';
import CourseSearch from './CourseSearch';
import NewFlightPlayers from './NewFlightPlayers';
import StartHoleSelect from './StartHoleSelect';
import TeeTimeFields from './TeeTimeFields';
import type { NewFlightForm } from './useNewFlightForm';

interface NewFlightFieldsProps {
  form: NewFlightForm;
}

export default function NewFlightFields({ form }: NewFlightFieldsProps): ReactElement {
  const { course, plan, changePlan } = form;
  if (!course) return <CourseSearch onSelect={form.selectCourse} />;

  return (
    <>
      <Card isFlush>
        <CourseRow
          course={course}
          onPress={() => form.selectCourse(null)}
          trailing={
            <Text variant="titleSmall" color="primary">
              Change
            </Text>
          }
        />
      </Card>
      <Card>
        <TeeTimeFields form={form.teeTimeForm} />
        <TeeSetChoice
          teeSets={course.teeSets}
          value={plan.teeSetId}
          onChange={(teeSetId) => changePlan({ teeSetId })}
        />
        <Row wrap align="flex-end">
          {course.holeCount === 18 && (
            <SegmentedChoice
              label="Length of the round"
              options={HOLE_COUNT_OPTIONS}
              value={plan.holeCount}
              onChange={(holeCount) => changePlan({ holeCount })}
              style={styles.holeCount}
            />
          )}
          <StartHoleSelect
            holeCount={course.holeCount}
            value={plan.startHole}
            onChange={(startHole) => changePlan({ startHole })}
            style={styles.startHole}
          />
        </Row>
      </Card>
      <NewFlightPlayers
        teeSets={course.teeSets}
        flightTeeSetId={plan.teeSetId}
        guests={form.guests}
        onChange={form.setGuests}
      />
    </>
  );
}

/** The height of an outlined field. */
const FIELD_HEIGHT = 56;

const styles = StyleSheet.create({
  holeCount: { flexGrow: 1, minHeight: FIELD_HEIGHT, borderRadius: FIELD_HEIGHT / 2 },
  startHole: { flexGrow: 1, flexBasis: 120 },
});
