import { CLEARANCE_DURATION_MS } from '@fairpace/domain';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { TeeSheetGroup } from '@/api/generated';
import { Notice, Strong } from '@/components/common';
import { useDistanceUnit } from '@/hooks/account/usePreferences';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { formatAge, formatDistance } from '@/utils';

import { findGroupAhead, type SheetDay } from '../sheetDay';
import { formatGroupName } from '../sheetWording';

interface ClearanceNoticeProps {
  day: SheetDay;
  group: TeeSheetGroup;
}

export default function ClearanceNotice({ day, group }: ClearanceNoticeProps): ReactElement | null {
  const unit = useDistanceUnit();
  const isOnline = useIsOnline();
  const groupAhead = findGroupAhead(day, group);
  const startedAt = groupAhead?.teedOffAt ?? groupAhead?.teeTime ?? 0;
  if (day.suspendedAt !== undefined) {
    return (
      <Notice tone="behind" icon="weather-lightning">
        Play is suspended. <Strong>Hold the tee.</Strong>
      </Notice>
    );
  }
  if (!groupAhead || day.now - startedAt > CLEARANCE_DURATION_MS) return null;

  const name = upperFirst(formatGroupName(groupAhead));
  const { status, distanceMeters } = groupAhead.clearance;
  // Offline, a later group can have teed off unseen.
  if (isOnline && status === 'clear') {
    return (
      <Notice tone="info">
        {name} has cleared the landing area. <Strong>Ready to go.</Strong>
      </Notice>
    );
  }
  if (isOnline && distanceMeters !== null) {
    return (
      <Notice tone="warning">
        {name} is still in range, {formatDistance(distanceMeters, unit)} out. <Strong>Wait.</Strong>
      </Notice>
    );
  }
  return (
    <Notice tone="neutral">
      {name} {groupAhead.teedOffAt === null ? 'was due off' : 'teed off'}{' '}
      {formatAge(startedAt, day.now)}, and its position is unknown.{' '}
      <Strong>Check the fairway.</Strong>
    </Notice>
  );
}
