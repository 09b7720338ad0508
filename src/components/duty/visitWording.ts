import type { VisitOutcome } from '@/api/generated';
import type { IconName } from '@/components/common';

export const VISIT_APPEARANCES: Record<VisitOutcome, { label: string; icon: IconName }> = {
  friendly_word: { label: 'Friendly word', icon: 'hand-wave-outline' },
  first_warning: { label: 'First warning', icon: 'alert-outline' },
  second_warning: { label: 'Second warning', icon: 'alert-circle-outline' },
  no_fault: { label: 'No fault found', icon: 'check-circle-outline' },
};
