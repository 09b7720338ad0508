import { applyTimeout } from './abandonment.ts';
import { applyFix } from './applyFix.ts';
import { applyCommand } from './commands.ts';
import { applyScore } from './rules/scoreRule.ts';
import type { FlightContext, FlightInput, FlightProgress } from './types.ts';

/**
 * The reducer that phone and server both run, on inputs in recorded order. A repeated or outdated
 * input changes nothing.
 */
export function applyFlightInput(
  progress: FlightProgress,
  input: FlightInput,
  context: FlightContext,
): FlightProgress {
  // The result must not depend on whether a scheduled `check_timeout` preceded the input.
  const current = applyTimeout(progress, input.at, context);
  switch (input.type) {
    case 'fix':
      return applyFix(current, input, context);
    case 'score':
      return applyScore(current, input, context);
    case 'clear_position':
      return { ...current, lastFix: null };
    case 'check_timeout':
      return current;
    default:
      return applyCommand(current, input, context);
  }
}

export function applyFlightInputs(
  progress: FlightProgress,
  inputs: readonly FlightInput[],
  context: FlightContext,
): FlightProgress {
  return inputs.reduce((result, input) => applyFlightInput(result, input, context), progress);
}
