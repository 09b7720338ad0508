import { applyTimeout } from './abandonment.ts';
import { applyFix } from './applyFix.ts';
import { applyCommand, correctStartTime } from './commands.ts';
import { applyScoreStart, recordScore } from './scoreStart.ts';
import type { FlightContext, FlightInput, FlightProgress } from './types.ts';

function dispatchInput(
  progress: FlightProgress,
  input: FlightInput,
  context: FlightContext,
): FlightProgress {
  switch (input.type) {
    case 'fix':
      return applyFix(progress, input, context);
    case 'score':
      return recordScore(progress, input.at, context);
    case 'correct_start_time':
      return correctStartTime(progress, input.startedAt, context);
    case 'clear_position':
      return { ...progress, lastFix: null };
    case 'check_timeout':
      return applyTimeout(progress, input.at, context);
    default:
      return applyCommand(progress, input, context);
  }
}

/** The reducer that phone and server both run. A repeated or outdated input changes nothing. */
export function applyFlightInput(
  progress: FlightProgress,
  input: FlightInput,
  context: FlightContext,
): FlightProgress {
  return applyScoreStart(dispatchInput(progress, input, context), context);
}

export function applyFlightInputs(
  progress: FlightProgress,
  inputs: readonly FlightInput[],
  context: FlightContext,
): FlightProgress {
  return inputs.reduce((result, input) => applyFlightInput(result, input, context), progress);
}
