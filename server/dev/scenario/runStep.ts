import { get } from 'es-toolkit/compat';

import { ACCOUNT_STEPS } from './accountSteps.ts';
import { COURSE_ACTION_STEPS } from './courseActionSteps.ts';
import { COURSE_STEPS } from './courseSteps.ts';
import { EVENT_PREPARATION_STEPS, EVENT_RESULT_STEPS } from './eventSteps.ts';
import { JOINING_STEPS } from './joiningSteps.ts';
import { MARSHALLING_STEPS } from './marshallingSteps.ts';
import { MESSAGE_STEPS } from './messageSteps.ts';
import { callOperation, type OperationInput } from './operations.ts';
import { PLAY_STEPS } from './playSteps.ts';
import { REPORT_STEPS } from './reportSteps.ts';
import type { Scenario } from './scenario.ts';
import { SCORE_STEPS } from './scoreSteps.ts';
import type { Step } from './step.ts';
import { TEE_SHEET_STEPS } from './teeSheetSteps.ts';

export const SCENARIO_STEPS = [
  ...COURSE_STEPS,
  ...EVENT_PREPARATION_STEPS,
  ...PLAY_STEPS,
  ...SCORE_STEPS,
  ...MESSAGE_STEPS,
  ...MARSHALLING_STEPS,
  ...COURSE_ACTION_STEPS,
  ...TEE_SHEET_STEPS,
  ...REPORT_STEPS,
  ...JOINING_STEPS,
  ...EVENT_RESULT_STEPS,
  ...ACCOUNT_STEPS,
];

export function createStepInput(scenario: Scenario, step: Step): OperationInput {
  const input = step.createInput(scenario);
  return { ...input, path: { ...scenario.values, ...input.path } };
}

/** Sends the step as its actor, captures its values, and returns the response's text. */
export async function runStep(baseUrl: string, scenario: Scenario, step: Step): Promise<string> {
  const { token } = scenario.actors[step.actor];
  const { status, text } = await callOperation(
    baseUrl,
    step.operationId,
    token,
    createStepInput(scenario, step),
  );
  if (status >= 300) throw new Error(`${step.operationId} returned ${status}: ${text}`);

  for (const [name, propertyPath] of Object.entries(step.capturedPaths ?? {})) {
    const value: unknown = propertyPath === '' ? text : get(JSON.parse(text), propertyPath);
    if (value === undefined)
      throw new Error(`${step.operationId} returned no ${propertyPath}: ${text}`);
    scenario.values[name] = typeof value === 'string' ? value : JSON.stringify(value);
  }
  return text;
}
