import { compact } from 'es-toolkit';

import type { DelayExplanation } from '@/api/generated';
import { formatCount, formatHoleName, formatList, splitHoleLabel } from '@/utils';

type Wait = DelayExplanation['waits'][number];

export interface Voice<VoicedWait extends Wait = Wait> {
  subject: 'You' | 'They';
  possessive: 'Your' | 'Their';
  /** "the 8:50". Without it, no flight is named. */
  nameSlowFlight?: (wait: VoicedWait) => string | null;
}

export const GOLFER_VOICE: Voice = { subject: 'You', possessive: 'Your' };

const MAX_LISTED_WAIT_COUNT = 2;
/** Less is within the error of the hole times. */
const MIN_NOTABLE_MINUTES = 2;

const ANONYMOUS_CAUSES: Record<Wait['causeType'], string> = {
  flight: 'behind a slower group ahead',
  section: 'behind a delay among groups that were not tracked',
  queue: 'for the groups ahead',
};

export function formatWholeMinutes(minutes: number): string {
  return formatCount(Math.round(Math.abs(minutes)), 'minute');
}

function formatHoles(labels: readonly string[]): string {
  if (labels.length === 1 || labels.some((label) => splitHoleLabel(label).nineName))
    return formatList(labels.map(formatHoleName));
  return `holes ${formatList(labels)}`;
}

function describeOwnPlay(
  { ownDelayMinutes, unattributedMinutes, slowHoleLabels }: DelayExplanation,
  { possessive }: Pick<Voice, 'possessive'>,
): string {
  const minutes = formatWholeMinutes(ownDelayMinutes);
  if (slowHoleLabels.length > 0 && ownDelayMinutes >= MIN_NOTABLE_MINUTES)
    return `${possessive} own play was ${minutes} over par time, and slow from ${formatHoles(slowHoleLabels.slice(0, 1))}.`;
  // The holes under par time count in full, so the rest would flatter the flight.
  if (unattributedMinutes >= MIN_NOTABLE_MINUTES) {
    return `${formatWholeMinutes(unattributedMinutes)} over par time can be waiting or play, because the group directly ahead was not tracked.`;
  }
  if (Math.abs(ownDelayMinutes) < MIN_NOTABLE_MINUTES)
    return `${possessive} own play kept to par time.`;
  return `${possessive} own play was ${minutes} ${ownDelayMinutes < 0 ? 'inside' : 'over'} par time.`;
}

/** How long a flight waited, behind what and where, and what is known about its own play. */
export function describeDelay<VoicedWait extends Wait>(
  explanation: DelayExplanation & { waits: VoicedWait[] },
  voice: Voice<VoicedWait>,
): string {
  const allWaits: VoicedWait[] = explanation.waits;
  const waits = allWaits
    .filter(({ minutes }) => minutes >= MIN_NOTABLE_MINUTES)
    .slice(0, MAX_LISTED_WAIT_COUNT)
    .map((wait, index) => {
      const name = wait.causeType === 'flight' && voice.nameSlowFlight?.(wait);
      const cause = name ? `behind ${name}` : ANONYMOUS_CAUSES[wait.causeType];
      const verb = index === 0 ? 'waited' : 'also waited';
      return `${voice.subject} ${verb} ${formatWholeMinutes(wait.minutes)} ${cause}, most on ${formatHoles(wait.holeLabels)}.`;
    });
  const hasHardlyWaited =
    Math.max(explanation.waitMinutes, explanation.unattributedMinutes) < MIN_NOTABLE_MINUTES;
  return compact([
    hasHardlyWaited && `${voice.subject} hardly waited.`,
    ...waits,
    describeOwnPlay(explanation, voice),
  ]).join(' ');
}
