import { uniq } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

import { callOperation, OPERATIONS } from '../../dev/scenario/operations.ts';
import { getPlayerPosition } from '../../dev/scenario/playSteps.ts';
import { createStepInput, runStep, SCENARIO_STEPS } from '../../dev/scenario/runStep.ts';
import { SessionsService } from '../../src/auth/sessions.service.ts';
import { useTestServer } from '../support/testServer.ts';
import { ALLOWED_CALLERS } from './accessMatrix.ts';
import { ANY_SESSION, EVERYONE, OUTSIDERS } from './callerGroups.ts';
import { createScenarioWithCallers } from './callers.ts';

const SCENARIO_TIMEOUT_MS = 300_000;

const server = useTestServer();
const responses = [];
let scenario;
let callers;

/** A caller signs out of a second session, so that the first one lasts to the scenario's end. */
async function getToken(callerName, operationId) {
  const caller = callers[callerName];
  if (operationId !== 'signOut' || !ANY_SESSION.includes(callerName)) return caller.token;
  return (await server.app.get(SessionsService).startSession(caller.id, 'password')).token;
}

async function callAs(callerNames, step) {
  const { operationId } = step;
  for (const callerName of callerNames) {
    const token = await getToken(callerName, operationId);
    const response = await callOperation(
      server.url,
      operationId,
      token,
      createStepInput(scenario, step),
    );
    responses.push({ ...response, step, callerName });
  }
}

function findFirstStep(operationId) {
  return SCENARIO_STEPS.find((step) => step.operationId === operationId);
}

// Callers who must be denied go before the step's own actor, while the resource certainly exists.
beforeAll(async () => {
  ({ scenario, callers } = await createScenarioWithCallers(server));
  for (const step of SCENARIO_STEPS) {
    const allowedNames = ALLOWED_CALLERS[step.operationId] ?? [];
    const otherNames =
      step === findFirstStep(step.operationId)
        ? EVERYONE.filter((name) => name !== step.actor)
        : [];
    await callAs(
      otherNames.filter((name) => !allowedNames.includes(name)),
      step,
    );
    responses.push({
      status: 200,
      text: await runStep(server.url, scenario, step),
      step,
      callerName: step.actor,
    });
    await callAs(
      otherNames.filter((name) => allowedNames.includes(name)),
      step,
    );
  }
}, SCENARIO_TIMEOUT_MS);

describe('access matrix', () => {
  it.each(OPERATIONS.map(({ id }) => id))(
    '%s admits exactly the callers in its row',
    (operationId) => {
      const admittedNames = responses
        .filter(
          ({ step, status }) =>
            step === findFirstStep(operationId) && status !== 401 && status !== 403,
        )
        .map(({ callerName }) => callerName)
        .filter((name) => EVERYONE.includes(name));

      expect(admittedNames.toSorted()).toEqual(uniq(ALLOWED_CALLERS[operationId] ?? []).toSorted());
    },
  );

  it('gives no caller a server error', () => {
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe("a flight's private data", () => {
  /** The operations whose responses to the caller hold a name, id, code or position of the flight. */
  function listRevealingOperations(callerName) {
    const { player } = scenario.actors;
    const { flightId, flightCode, roundId, participantId } = scenario.values;
    const latitude = String(getPlayerPosition(scenario).lat).slice(0, 10);
    const privateValues = [
      player.displayName,
      player.email,
      player.id,
      flightId,
      flightCode,
      roundId,
      participantId,
      latitude,
    ];
    return responses
      .filter((response) => response.callerName === callerName && response.status !== 403)
      .filter(({ text }) => privateValues.some((value) => text.includes(value)))
      .map(({ step }) => step.operationId);
  }

  // The scenario hands every caller the organiser's clubhouse link, which shows all names.
  it.each([...OUTSIDERS, 'guest', 'anonymous'])(
    'reaches %s only through the clubhouse link',
    (callerName) => {
      expect(listRevealingOperations(callerName)).toEqual(['getClubhouseLeaderboard']);
    },
  );

  it("reaches the marshal's overview", () => {
    expect(listRevealingOperations('marshal')).toContain('getCourseLiveFlights');
  });
});
