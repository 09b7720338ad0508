import type { OperationInput } from './operations.ts';
import type { ActorName, Scenario } from './scenario.ts';

/** One valid request. It succeeds once all earlier steps have run. */
export interface Step {
  operationId: string;
  actor: ActorName;
  createInput: (scenario: Scenario) => OperationInput;
  /** Adds to `Scenario.values`: each value's name, with its property path in the response ('' for all of it). */
  capturedPaths?: Record<string, string>;
}

export function createStep(
  operationId: string,
  actor: ActorName,
  createInput: Step['createInput'] = () => ({}),
  capturedPaths?: Step['capturedPaths'],
): Step {
  return { operationId, actor, createInput, capturedPaths };
}
