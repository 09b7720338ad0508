import {
  type Fix,
  type FlightInput,
  type LatLng,
  listScoreInputs,
  type ScoreChanges,
  type Timestamp,
} from '@fairpace/domain';

import type { ErrorResponse, HelpReason, SkipAnswerRequest, VisitRequest } from '@/api/generated';

import type { GroupMark } from './groupMarks';

export type CommandContent =
  | { type: 'tee_off' | 'finish' | 'resume' | 'return_to_waiting' }
  | { type: 'set_hole'; holeNumber: number };

export type OperationContent =
  | {
      type: 'score';
      roundId: string;
      playerName: string;
      holeNumber: number;
      /** Of the card that was scored. Absent from an operation that a release before 2.2.0 queued. */
      firstHoleNumber?: number;
      changes: ScoreChanges;
    }
  | ({
      type: 'fix';
      /** Only reports where a standby device is, so it does not move the phone's own progress. */
      isStandby?: true;
    } & Fix)
  | (CommandContent & { commandId: string })
  | {
      type: 'undo_command';
      commandId: string;
      /** Shows the effect until the server has recalculated. Null when the phone does not know it. */
      inverse: CommandContent | null;
    }
  | { type: 'confirm_card'; roundId: string; playerName: string }
  | { type: 'leave' }
  | { type: 'call_for_help'; callId: string; reason: HelpReason; position: LatLng | null }
  | { type: 'cancel_help_call'; callId: string }
  | { type: 'reply'; messageId: string; body: string; readMessageIds?: string[] }
  | { type: 'acknowledge_message'; messageId: string }
  | { type: 'acknowledge_suspension'; suspensionId: string }
  | {
      type: 'answer_skip';
      messageId: string;
      holeNumber: number;
      answer: SkipAnswerRequest['answer'];
    };

export type FlightOperation = OperationContent & { flightId: string; at: Timestamp };

export interface FlagChange {
  courseId: string;
  date: string;
  holeNumber: number;
  /** Absent from an operation that a release before 2.1.0 queued. */
  holeLabel?: string;
  /** Null clears the flag. */
  point: LatLng | null;
}

export interface SightingChange {
  courseId: string;
  groupId: string;
  groupLabel: string;
  /** The same id again corrects the sighting. */
  sightingId: string;
  /** Null removes it. */
  sighting: { holeNumber: number; at: Timestamp } | null;
}

export type StaffOperationContent =
  | ({ type: 'set_sighting' } & SightingChange)
  | { type: 'end_duty'; courseId: string }
  | ({ type: 'set_flag' } & FlagChange)
  | { type: 'mark_group'; mark: GroupMark; groupName: string }
  | { type: 'log_visit'; visitedFlightId: string; visit: Omit<VisitRequest, 'at'> }
  | { type: 'undo_visit'; visitedFlightId: string; visitId: string };

/** A write by staff. It is no input of the user's own flight. */
export type StaffOperation = StaffOperationContent & { flightId: null; at: Timestamp };

/** A write that the device recorded `at`. The server applies a repeated one once. */
export type Operation = FlightOperation | StaffOperation;

export type QueuedOperation = Operation & { sequence: number };

/** `late_score`: the event has closed, so its organiser decides whether the edit counts. */
export type Rejection = Pick<ErrorResponse, 'code' | 'params'> | 'late_score';

export type DeadLetter = QueuedOperation & { rejection: Rejection };

/** The operations of one request. Only fixes share a request. */
export type Batch = [QueuedOperation, ...QueuedOperation[]];

function toFlightInputs(operation: Operation): FlightInput[] {
  const { at } = operation;
  switch (operation.type) {
    case 'fix':
      return operation.isStandby ? [] : [operation];
    case 'score':
      return listScoreInputs(operation.holeNumber, { ...operation.changes, editedAt: at });
    case 'undo_command':
      return operation.inverse ? [{ ...operation.inverse, at }] : [];
    case 'return_to_waiting':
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
