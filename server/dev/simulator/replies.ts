import { MS_PER_SECOND, type Timestamp } from '@fairpace/domain';

import type { Message } from '#server/messages/messages.schemas';

import type { ApiClient } from '../apiClient.ts';
import { createRandomSource, drawItem, drawUuid } from '../simulation/random.ts';
import type { PlayedHole } from '../simulation/types.ts';

const MAX_READING_DELAY_MS = 40 * MS_PER_SECOND;
const ANSWER_PROBABILITY = 0.5;
const ANSWERS = ['Will do, thanks', 'Lost a ball, speeding up', 'Understood', 'OK, on our way'];

const COMPLAINT_MIN_WAIT_MINUTES = 5;
const COMPLAINT_PROBABILITY = 0.3;

/** Acknowledges a message from staff once the golfer has noticed it, and sometimes replies. */
export async function answerMessage(
  api: ApiClient,
  message: Message,
  now: Timestamp,
): Promise<void> {
  const random = createRandomSource('answer', message.id);
  if (now < message.sentAt + random() * MAX_READING_DELAY_MS) return;

  const flightPath = `/flights/${message.flightId}`;
  await api.sendRequest('POST', `${flightPath}/messages/${message.id}/acknowledgement`, {});
  if (message.broadcastId === null && random() < ANSWER_PROBABILITY) {
    const reply = { id: drawUuid(random), body: drawItem(ANSWERS, random) };
    await api.sendRequest('POST', `${flightPath}/replies`, reply);
  }
}

/** After a hole with a long wait, a golfer sometimes tells the staff. */
export async function reportLongWait(
  api: ApiClient,
  flightId: string,
  { trueWaitMinutes, leftAt }: PlayedHole,
): Promise<void> {
  const random = createRandomSource('complaint', flightId, leftAt);
  if (trueWaitMinutes < COMPLAINT_MIN_WAIT_MINUTES || random() >= COMPLAINT_PROBABILITY) return;
  const reply = { id: drawUuid(random), body: 'We are held up', sentAt: leftAt };
  await api.sendRequest('POST', `/flights/${flightId}/replies`, reply);
}
