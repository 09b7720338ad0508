import type { TeeSheetGroup } from '@/api/generated';
import type { IconName } from '@/components/common';
import type { Tone } from '@/theme';
import { formatClockTime } from '@/utils';

import { findTee, type SheetDay } from './sheetDay';

interface GroupStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function getGroupStatus(day: SheetDay, group: TeeSheetGroup): GroupStatus {
  const { absence, teedOffAt, isTracked, isCheckedIn } = group;
  if (absence) {
    const label = absence === 'no_show' ? 'No-show' : 'Cancelled';
    return { label, tone: 'warning', icon: 'account-remove-outline' };
  }
  if (teedOffAt !== null) {
    const start = `off ${formatClockTime(teedOffAt, group.utcOffsetMinutes)}`;
    if (isTracked) return { label: `Tracked · ${start}`, tone: 'ok', icon: 'cellphone-check' };
    const label = `${isCheckedIn ? 'No position' : 'No phone'} · ${start}`;
    return { label, tone: 'neutral', icon: 'cellphone-off' };
  }

  const tee = findTee(day, group);
  if (group.isOnTee) return { label: 'On the tee', tone: 'info', icon: 'golf-tee' };
  if (tee?.departed.includes(group))
    return { label: 'Assumed off', tone: 'neutral', icon: 'cellphone-off' };
  if (isCheckedIn) return { label: 'Checked in', tone: 'ok', icon: 'cellphone-check' };
  if (day.isToday && tee?.waiting[0] === group)
    return { label: 'Next off', tone: 'info', icon: 'timer-sand' };
  return { label: 'Booked', tone: 'neutral', icon: 'clock-outline' };
}
