import type { Fix, FlightInput, ScoreChanges, Timestamp } from '@fairpace/domain';

import type { ErrorResponse, SkipAnswerRequest } from '@/api/generated';

export type OperationContent =
  | {
      type: 'score';
      roundId: string;
      playerName: string;
      holeNumber: number;
      changes: ScoreChanges;
    }
  | ({ type: 'fix' } & Fix)
  | { type: 'tee_off' | 'finish' | 'resume' }
  | { type: 'set_hole'; holeNumber: number }
  | { type: 'leave' }
  | { type: 'reply'; messageId: string; body: string; readMessageIds?: string[] }
  | { type: 'acknowledge_message'; messageId: string }
  | { type: 'acknowledge_suspension'; suspensionId: string }
  | {
      type: 'answer_skip';
      messageId: string;
      holeNumber: number;
      answer: SkipAnswerRequest['answer'];
    };

/** A write that the phone recorded `at`. The server applies a repeated one once. */
export type Operation = OperationContent & { flightId: string; at: Timestamp };

export type OutboxEntry = Operation & { sequence: number };

/** `late_score`: the event has closed, so its organiser decides whether the edit counts. */
export type Rejection = Pick<ErrorResponse, 'code' | 'params'> | 'late_score';

export type DeadLetter = OutboxEntry & { rejection: Rejection };

/** The entries of one request. Only fixes share a request. */
export type Batch = [OutboxEntry, ...OutboxEntry[]];

function toFlightInputs(operation: Operation): FlightInput[] {
  const { at } = operation;
  switch (operation.type) {
    case 'fix':
      return [operation];
    case 'score':
    case 'tee_off':
    case 'finish':
    case 'resume':
      return [{ type: operation.type, at }];
    case 'set_hole':
      return [{ type: 'set_hole', at, holeNumber: operation.holeNumber }];
    case 'answer_skip':
      return operation.answer === 'accepted'
        ? [{ type: 'skip_hole', at, holeNumber: operation.holeNumber }]
        : [];
    default:
      return [];
  }
}

/** What the server passes to the reducer of flight `flightId` when it receives `operations`. */
export function listFlightInputs(flightId: string, operations: Operation[]): FlightInput[] {
  return operations.filter((operation) => operation.flightId === flightId).flatMap(toFlightInputs);
}
