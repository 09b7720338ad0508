import { getEarlyTeeOffLevel, MS_PER_MINUTE } from '@fairpace/domain';

import { useConfirm, useToast } from '@/components/common';
import { getServerTime } from '@/hooks/common/useNow';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { formatDuration } from '@/utils';

/** Returns a function that resolves to whether the clock may start now. It asks when that is early. */
export function useEarlyStartCheck(): () => Promise<boolean> {
  const { plan, event } = useActiveFlight().flight;
  const { changePlan } = useFlightActions();
  const confirm = useConfirm();
  const showToast = useToast();

  return async () => {
    const now = getServerTime();
    const level = getEarlyTeeOffLevel(now, plan);
    if (level === 'on_time') return true;

    const duration = formatDuration(Math.round((plan.teeTime - now) / MS_PER_MINUTE));
    const title = `Your tee time is in ${duration}`;
    const needsNewTeeTime = level === 'too_early';
    if (needsNewTeeTime && event) {
      showToast(`${title}. Only the organiser can move it.`, { isError: true });
      return false;
    }
    const isConfirmed = await confirm({
      title,
      message: needsNewTeeTime
        ? 'Are you on the tee and about to play? Then your tee time changes to now. Otherwise your clock starts by itself when you get there.'
        : 'Are you on the tee and about to play? Otherwise your clock starts by itself when you get there.',
      confirmLabel: 'Tee off now',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed && needsNewTeeTime) await changePlan({ teeTime: getServerTime() });
    return isConfirmed;
  };
}
