import { memoize, omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CourseSearchResult, GuestRequest, TeeTime } from '@/api/generated';
import { DEFAULT_GROUP, type Group } from '@/components/teeTimes/GroupFields';
import { toBookingStart } from '@/components/teeTimes/teeTimeWording';
import { useCourseSearch } from '@/hooks/courses/useCourseSearch';
import type { EnterFlightRequest } from '@/hooks/flights/useEnterFlight';

import { type TeeTimeForm, useTeeTimeForm } from './useTeeTimeForm';

interface PlanOptions {
  teeSetId: string | undefined;
  startHole: number;
  holeCount: CourseSearchResult['holeCount'] | undefined;
}

export interface NewFlightForm {
  /** Undefined while the user has to choose one. */
  course: CourseSearchResult | undefined;
  /** Null returns to the search. */
  selectCourse: (course: CourseSearchResult | null) => void;
  plan: PlanOptions;
  changePlan: (changes: Partial<PlanOptions>) => void;
  /** A booking replaces the holes, the tee time and the guests. */
  booking: TeeTime | undefined;
  selectBooking: (booking: TeeTime | undefined) => void;
  group: Group;
  changeGroup: (changes: Partial<Group>) => void;
  teeTimeForm: TeeTimeForm;
  guests: GuestRequest[];
  setGuests: (guests: GuestRequest[]) => void;
  createRequest: () => Promise<EnterFlightRequest | null>;
}

function createDefaultPlan(course: CourseSearchResult | undefined): PlanOptions {
  const teeSet = course?.teeSets.find(({ id }) => id === course.lastTeeSetId) ?? course?.teeSets[0];
  return { teeSetId: teeSet?.id, startHole: 1, holeCount: course?.holeCount };
}

/** Opens on the course and the tee set of the user's latest round. */
export function useNewFlightForm(): NewFlightForm {
  const recentCourse = useCourseSearch('').data?.find(({ lastPlayedAt }) => lastPlayedAt !== null);
  const [selectedCourse, setSelectedCourse] = useState<CourseSearchResult | null>();
  const [planChanges, setPlanChanges] = useState<Partial<PlanOptions>>({});
  const [guests, setGuests] = useState<GuestRequest[]>([]);
  const [booking, selectBooking] = useState<TeeTime>();
  const [groupChanges, setGroupChanges] = useState<Partial<Group>>({});
  // A retry repeats its flight id. With changed options, that id would return the earlier flight.
  const [getFlightId] = useState(() =>
    memoize<(requestJson: string) => string>(() => randomUUID()),
  );

  const course = selectedCourse === null ? undefined : (selectedCourse ?? recentCourse);
  const plan = { ...createDefaultPlan(course), ...planChanges };
  const teeTimeForm = useTeeTimeForm(course);
  const playerCount = guests.length + 1;
  const { groupSize = guests.length > 0 ? playerCount : DEFAULT_GROUP.groupSize } = groupChanges;
  const group = { ...DEFAULT_GROUP, ...groupChanges, groupSize: Math.max(groupSize, playerCount) };

  return {
    course,
    selectCourse: (nextCourse) => {
      setSelectedCourse(nextCourse);
      setPlanChanges({});
      selectBooking(undefined);
      setGuests(guests.map((guest) => omit(guest, ['teeSetId'])));
    },
    plan,
    changePlan: (changes) => {
      setSelectedCourse(course);
      setPlanChanges({ ...planChanges, ...changes });
    },
    booking,
    selectBooking,
    group,
    changeGroup: (changes) => setGroupChanges({ ...groupChanges, ...changes }),
    teeTimeForm,
    guests,
    setGuests,
    createRequest: async () => {
      if (booking) {
        const start = toBookingStart(booking);
        return {
          type: 'booking',
          body: { start, teeSetId: plan.teeSetId, ...(booking.groupSize === null && group) },
        };
      }
      const choice = await teeTimeForm.submitTeeTime();
      if (!course || !choice) return null;
      const request = { courseId: course.id, ...plan, ...group, ...choice };
      return {
        type: 'new_flight',
        body: { ...request, id: getFlightId(JSON.stringify(request)) },
        guests,
      };
    },
  };
}
