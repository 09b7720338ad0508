import { isActiveParticipant } from '@fairpace/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { EventDetail } from '@/api/generated';
import { Notice } from '@/components/common';
import { useCourse } from '@/hooks/courses/useCourse';
import { useStartSheet } from '@/hooks/events/useStartSheet';
import { formatCount, formatList } from '@/utils';

import { listParticipants } from '../flights/startSheet';

interface MissingGenderNoticeProps {
  event: EventDetail;
}

const MAX_NAME_COUNT = 3;

/** Names the players who count as men by default, where that changes their card or division. */
export default function MissingGenderNotice({
  event,
}: MissingGenderNoticeProps): ReactElement | null {
  const sheet = useStartSheet(event.id).data;
  const teeSets = useCourse(event.courseId).data?.teeSets ?? [];
  const hasWomensCard = (teeSetId: string | null): boolean =>
    teeSets.some(({ id, womensCard }) => id === (teeSetId ?? event.teeSetId) && womensCard);
  const names = (sheet ? listParticipants(sheet) : [])
    .filter((participant) => participant.gender === null && isActiveParticipant(participant))
    .filter(({ teeSetId }) => event.divisionRule === 'gender' || hasWomensCard(teeSetId))
    .map(({ name }) => name);
  if (names.length === 0 || event.status === 'closed') return null;

  const otherCount = names.length - MAX_NAME_COUNT;
  const listedNames = compact([
    ...names.slice(0, MAX_NAME_COUNT),
    otherCount > 0 && formatCount(otherCount, 'other'),
  ]);
  return (
    <Notice
      tone="warning"
      title={`${formatCount(names.length, 'player gets', 'players get')} the men's card by default`}
    >
      The list has no gender for {formatList(listedNames)}. Choose Edit to set the card, or import
      the list with a Gender column.
    </Notice>
  );
}
