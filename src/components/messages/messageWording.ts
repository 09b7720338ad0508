import type { Message } from '@/api/generated';
import { formatClockTime, joinDetails } from '@/utils';

/** `isPending` marks a golfer's reply, acknowledgement or answer that is not sent yet. */
export type ThreadMessage = Message & { isPending?: boolean };

export type ThreadViewer = 'golfer' | 'staff';

const SKIP_ANSWER_LABELS = {
  accepted: 'Accepted',
  declined: 'Declined',
  lapsed: 'Lapsed, the hole is over',
};

/** Golfers are not told which member of staff wrote. */
export function formatSenderName({ senderRole }: Message): string {
  return senderRole === 'organiser' ? 'Organiser' : 'Marshal';
}

export function formatMessageText({ body }: Message): string {
  return body ?? 'This message was deleted';
}

function describeDelivery(
  { senderRole, ackAt, skipHoleNumber, skipAnswer }: Message,
  viewer: ThreadViewer,
  utcOffsetMinutes: number,
): string | null {
  if (senderRole === 'golfer') return viewer === 'golfer' && ackAt !== null ? 'Seen' : null;
  if (skipAnswer) return SKIP_ANSWER_LABELS[skipAnswer];
  if (viewer === 'golfer') return ackAt === null ? null : 'Acknowledged';
  if (skipHoleNumber !== null) return 'Not answered yet';
  return ackAt === null
    ? 'Not acknowledged yet'
    : `Acknowledged ${formatClockTime(ackAt, utcOffsetMinutes)}`;
}

/** The line below a message: "9:36 · Acknowledged 9:37". */
export function formatMessageCaption(
  message: ThreadMessage,
  viewer: ThreadViewer,
  utcOffsetMinutes: number,
): string {
  return joinDetails(
    message.senderName,
    formatClockTime(message.sentAt, utcOffsetMinutes),
    message.broadcastId !== null && message.template !== 'start_delayed' && 'To all flights',
    describeDelivery(message, viewer, utcOffsetMinutes),
    message.isPending && 'Saved on this phone',
  );
}
