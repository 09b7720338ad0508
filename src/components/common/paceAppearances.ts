import type { PaceStatus } from '@fairpace/domain';

import type { Tone } from '@/theme';

import type { IconName } from './Icon';

export type PaceDisplayStatus = PaceStatus | 'no_position' | 'waiting';

interface PaceAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const PACE_APPEARANCES: Record<PaceDisplayStatus, PaceAppearance> = {
  ok: { label: 'On pace', icon: 'check', tone: 'ok' },
  warning: { label: 'Warning', icon: 'clock-outline', tone: 'warning' },
  behind: { label: 'Behind', icon: 'alert', tone: 'behind' },
  no_position: { label: 'No position', icon: 'map-marker-off', tone: 'neutral' },
  waiting: { label: 'Waiting', icon: 'timer-sand', tone: 'info' },
};
