import type { Timestamp } from '@fairpace/domain';
import { sortBy, uniqBy } from 'es-toolkit';

import type { LiveFlights } from '@/api/generated';
import { formatClockTime } from '@/utils';

interface DelayStartChoice {
  options: { value: Timestamp; label: string }[];
  defaultValue: Timestamp;
}

/**
 * The tee times from which a delay can apply. Undefined unless a group without a phone is past its
 * time unmarked: only staff know whether it has gone.
 */
export function getDelayStartChoice({
  flights,
  suspensions,
}: Pick<LiveFlights, 'flights' | 'suspensions'>): DelayStartChoice | undefined {
  const overdueFlights = flights.filter(
    ({ status, hasPhone, estimate }) => status === 'waiting' && !hasPhone && estimate,
  );
  const times = uniqBy(sortBy(overdueFlights, ['teeTime']), ({ teeTime }) => teeTime).map(
    ({ teeTime, utcOffsetMinutes }) => ({
      teeTime,
      text: formatClockTime(teeTime, utcOffsetMinutes),
    }),
  );
  const lastTime = times.at(-1);
  if (!lastTime) return undefined;

  const laterOption = { value: lastTime.teeTime + 1, label: `Groups after ${lastTime.text}` };
  const options = [
    laterOption,
    ...times.map(({ teeTime, text }) => ({ value: teeTime, label: `${text} and later` })).reverse(),
  ];
  // If nobody has started since the day or the last suspension began, the tee is still closed.
  const closedSince = suspensions.at(-1)?.startedAt ?? 0;
  const isTeeOpen = flights.some(({ holeLogs }) => (holeLogs[0]?.enteredAt ?? 0) > closedSince);
  const firstHeldTime = isTeeOpen ? undefined : times.find(({ teeTime }) => teeTime >= closedSince);
  return { options, defaultValue: firstHeldTime?.teeTime ?? laterOption.value };
}
