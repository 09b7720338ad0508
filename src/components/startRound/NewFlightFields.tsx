import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, SegmentedChoice, Text } from '@/components/common';
import { HOLE_COUNT_OPTIONS } from '@/components/forms';
import OwnCardChoice from '@/components/players/OwnCardChoice';
import TeeSetChoice from '@/components/players/TeeSetChoice';
import GroupFields from '@/components/teeTimes/GroupFields';

import BookingOffer from './BookingOffer';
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
  const { course, plan, changePlan, booking } = form;
  if (!course) return <CourseSearch onSelect={form.selectCourse} />;

  const courseFields = (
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
      <BookingOffer courseId={course.id} value={booking} onChange={form.selectBooking} />
    </>
  );
  const teeSetChoice = (
    <TeeSetChoice
      teeSets={course.teeSets}
      value={plan.teeSetId}
      onChange={(teeSetId) => changePlan({ teeSetId })}
    />
  );
  const groupCard = (
    <Card>
      <GroupFields
        value={form.group}
        minSize={form.guests.length + 1}
        onChange={form.changeGroup}
      />
    </Card>
  );
  if (booking) {
    return (
      <>
        {courseFields}
        {booking.groupSize === null && groupCard}
        {course.teeSets.length > 1 && <Card>{teeSetChoice}</Card>}
      </>
    );
  }

  return (
    <>
      {courseFields}
      {groupCard}
      <Card>
        <TeeTimeFields form={form.teeTimeForm} />
        {teeSetChoice}
        {course.teeSets.some(({ id, womensCard }) => id === plan.teeSetId && womensCard) && (
          <OwnCardChoice />
        )}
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
            nines={course.nines}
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
