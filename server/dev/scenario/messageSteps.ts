import { randomUUID } from 'node:crypto';

import { createStep } from './step.ts';

export const MESSAGE_STEPS = [
  createStep('sendMessage', 'marshal', ({ values }) => ({
    body: { id: values.messageId, body: 'Please close the gap' },
  })),
  createStep('acknowledgeMessage', 'player', () => ({ body: { at: Date.now() } })),
  createStep('sendReply', 'player', () => ({
    body: { id: randomUUID(), body: 'Looking for a ball', sentAt: Date.now() },
  })),
  createStep('listMessages', 'player'),
  createStep('markRepliesRead', 'marshal'),
  createStep('dispatchMarshal', 'marshal', () => ({ body: { id: randomUUID() } })),
  createStep('sendSkipRequest', 'marshal', ({ values }) => ({
    body: { id: values.skipRequestId, holeNumber: 2 },
  })),
  createStep('answerSkipRequest', 'player', ({ values }) => ({
    path: { messageId: values.skipRequestId },
    body: { answer: 'accepted', at: Date.now() },
  })),
  createStep('listInterventions', 'marshal'),
];
