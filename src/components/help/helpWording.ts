import type { HelpReason, HelpStatus } from '@/api/generated';
import type { IconName } from '@/components/common';
import type { Tone } from '@/theme';

export const HELP_APPEARANCES: Record<HelpReason, { label: string; icon: IconName }> = {
  injury: { label: 'Injury', icon: 'medical-bag' },
  ruling: { label: 'Ruling', icon: 'book-open-variant' },
  cart: { label: 'Cart', icon: 'golf-cart' },
};

interface HelpStatusWording {
  tone: Tone;
  title: string;
  message: string;
}

export const UNSENT_CALL_WORDING: HelpStatusWording = {
  tone: 'behind',
  title: 'Your call is not sent yet',
  message: 'This phone keeps trying. If it is urgent, phone or send someone for help.',
};

/** A placeholder until the status loads, which prevents a layout shift of the dialog's action. */
export const UNKNOWN_STATUS_WORDING: HelpStatusWording = {
  tone: 'info',
  title: 'No word from the club yet',
  message: 'You can alert the staff without waiting.',
};

export function describeHelpStatus({ call, isStaffOnDuty }: HelpStatus): HelpStatusWording {
  if (call?.isTaken)
    return {
      tone: 'ok',
      title: 'Staff have taken your call',
      message: 'They know which hole you are on.',
    };
  if (!isStaffOnDuty) {
    return {
      tone: 'warning',
      title: call ? 'Sent, but nobody is on duty' : 'Nobody is on duty now',
      message: "Your call stays on the staff's screens, but it may not be seen soon.",
    };
  }
  return call
    ? { tone: 'info', title: 'Sent to the staff on duty', message: 'Nobody has taken it yet.' }
    : { tone: 'ok', title: 'Staff are on duty', message: 'They get an alert with your position.' };
}
