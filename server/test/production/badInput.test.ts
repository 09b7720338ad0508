import { cloneDeep, flattenObject, isEqual, uniq, uniqWith } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { callOperation, getOperation, OPERATIONS } from '../../dev/scenario/operations.ts';
import { createStepInput, runStep, SCENARIO_STEPS } from '../../dev/scenario/runStep.ts';
import { createScenario } from '../../dev/scenario/scenario.ts';
import { createCourse } from '../support/courses.ts';
import { createDatabaseSnapshot } from '../support/snapshots.ts';
import { useTestServer } from '../support/testServer.ts';

const SEED = 20270109;
const MUTATIONS_PER_STEP = 25;
const SCENARIO_TIMEOUT_MS = 600_000;

const INVALID_VALUES = [
  ...[null, undefined, true, [], [[]], {}, { length: 1e9 }],
  ...[-1, 0, 0.5, 19, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308],
  ...['', ' ', 'text', 'a\0b', 'x'.repeat(5000), '%', "'; --", '../..', '\u{1F3CC}'],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '24:60'],
  '00000000-0000-4000-8000-000000000000',
];

/** JSON can carry an unpaired surrogate, which a URL cannot. */
const INVALID_BODY_VALUES = [...INVALID_VALUES, '\uD800'];

const server = useTestServer();
const failuresByOperationId = new Map();

/** Every property path of the input, with only the first item of each array. */
function listPropertyPaths(operationId, { body }) {
  const leafPaths = Object.keys(flattenObject(body ? { body } : {})).filter(
    (path) => !/\.[1-9]/.test(path),
  );
  const bodyPaths = leafPaths.flatMap((path) =>
    path.split('.').map((_key, index, keys) => keys.slice(0, index + 1).join('.')),
  );
  return uniq([...getOperation(operationId).parameterPaths, ...bodyPaths]);
}

function sampleMutations(operationId, input) {
  const paths = listPropertyPaths(operationId, input);
  if (paths.length === 0) return [{ path: 'query.unknown', value: 'text' }];
  const mutation = fc.constantFrom(...paths).chain((path) =>
    fc.record({
      path: fc.constant(path),
      value: fc.constantFrom(...(path.startsWith('body') ? INVALID_BODY_VALUES : INVALID_VALUES)),
    }),
  );
  const mutations = fc.sample(fc.noBias(mutation), {
    seed: SEED + operationId.length,
    numRuns: MUTATIONS_PER_STEP,
  });
  return uniqWith(mutations, isEqual);
}

// Some mutated requests are valid and change data, so the database is restored before the real step.
beforeAll(async () => {
  const scenario = await createScenario(server.app, await createCourse(server));
  for (const step of SCENARIO_STEPS) {
    const { operationId } = step;
    const input = createStepInput(scenario, step);
    const failures = failuresByOperationId.get(operationId) ?? [];
    const snapshot = await createDatabaseSnapshot(server);
    for (const { path, value } of sampleMutations(operationId, input)) {
      const { status } = await callOperation(
        server.url,
        operationId,
        scenario.actors[step.actor].token,
        set(cloneDeep(input), path, value),
      );
      if (status >= 500) failures.push({ path, value, status });
    }
    failuresByOperationId.set(operationId, failures);
    await snapshot.restoreRows();
    await runStep(server.url, scenario, step);
  }
}, SCENARIO_TIMEOUT_MS);

it.each(OPERATIONS.map(({ id }) => id))(
  '%s gives no server error for invalid input',
  (operationId) => {
    expect(failuresByOperationId.get(operationId)).toEqual([]);
  },
);
