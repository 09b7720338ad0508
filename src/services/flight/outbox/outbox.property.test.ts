import { applyFlightInputs, createFlightProgress, FIX_INTERVAL_MS } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import fc from 'fast-check';

import { client } from '@/api/generated/client.gen';

import { flightRecords } from '../../../../dev/mock-server/handlers/flights/flights';
import { messageRecords } from '../../../../dev/mock-server/handlers/duty/messages';
import { getMockScorecard } from '../../../../dev/mock-server/handlers/flights/scores';
import { resetRecords } from '../../../../dev/mock-server/records';
import {
  advanceClock,
  HOLES,
  restartPhone,
  startPhone,
  TEE_TIME,
} from '../../../../test/support/flightScenario';
import { createFlightContext } from '../activeFlight';
import { applyScoreOperation } from '../scores';

const sendRequest = axios.getAdapter(axios.defaults.adapter);
const injectedFaults = new Set();

const stepArbitrary = fc.record({
  type: fc.constantFrom('score', 'score', 'fix', 'set_hole', 'reply', 'synchronize', 'restart'),
  holeNumber: fc.integer({ min: 1, max: 3 }),
  strokes: fc.integer({ min: 1, max: 15 }),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'lost_request',
  'lost_response',
  'repeated',
  'reordered',
);

/** Applies `faults` to consecutive requests. Returns a function that ends them. */
function injectFaults(faults) {
  const firstResponses = new Map();
  const delayedWrites = [];
  const requests = [];

  async function sendWithFault(config, fault) {
    injectedFaults.add(fault);
    const networkError = new AxiosError(fault, AxiosError.ERR_NETWORK, config);
    const isDelayedWrite = fault === 'reordered' && config.method !== 'get';
    if (isDelayedWrite) delayedWrites.unshift(config);
    if (isDelayedWrite || fault === 'lost_request') throw networkError;

    const response = await sendRequest(config);
    if (!firstResponses.has(config.url)) firstResponses.set(config.url, { ...response });
    if (fault === 'lost_response') throw networkError;
    if (fault === 'repeated') return sendRequest(config);
    return fault === 'reordered' ? { ...firstResponses.get(config.url) } : response;
  }

  client.setConfig({
    adapter: (config) => {
      requests.push(sendWithFault(config, faults[requests.length % faults.length]));
      return requests.at(-1);
    },
  });
  return async () => {
    client.setConfig({ adapter: sendRequest });
    await Promise.allSettled(requests);
    return delayedWrites;
  };
}

/** Performs `step` on `phone`, and records its intended effect in `expected`. */
async function runStep(phone, { type, holeNumber, strokes }, expected) {
  const at = Date.now();
  const { tee } = HOLES[holeNumber - 1];
  switch (type) {
    case 'score':
      expected.strokes[holeNumber] = strokes;
      expected.inputs.push({ type, at, holeNumber });
      return phone.saveStrokes(holeNumber, strokes);
    case 'fix':
      expected.inputs.push({ type, at, ...tee, accuracyMeters: 5 });
      return phone.recordPosition(tee);
    case 'set_hole':
      expected.inputs.push({ type, at, holeNumber });
      return phone.setHole(holeNumber);
    case 'reply':
      expected.replies.push(`Reply ${at}`);
      return phone.sendReply(`Reply ${at}`);
    default:
      return phone.client.synchronizeFlight();
  }
}

function getStrokesByHole({ entries }) {
  return Object.fromEntries(entries.map(({ holeNumber, strokes }) => [holeNumber, strokes]));
}

function getDisplayedState(phone) {
  const { cachedFlight, queuedOperations, progress } = phone.getState();
  const card = queuedOperations.reduce(applyScoreOperation, cachedFlight.scorecard.players[0]);
  return { strokes: getStrokesByHole(card), holeLogs: progress.holeLogs };
}

async function runScenario(steps, faults) {
  resetRecords();
  flightRecords.flight.plan.teeTime = TEE_TIME;
  await AsyncStorage.clear();
  let phone = await startPhone();
  await phone.teeOff();
  const context = createFlightContext(phone.getState().cachedFlight);
  const expected = { strokes: {}, replies: [], inputs: [{ type: 'tee_off', at: Date.now() }] };
  const getExpectedState = () => ({
    strokes: expected.strokes,
    holeLogs: applyFlightInputs(createFlightProgress(), expected.inputs, context).holeLogs,
  });
  const endFaults = injectFaults(faults);

  try {
    for (const step of steps) {
      advanceClock(FIX_INTERVAL_MS);
      if (step.type === 'restart') phone = await restartPhone(phone);
      else await runStep(phone, step, expected);
      expect(getDisplayedState(phone)).toEqual(getExpectedState());
    }
    const delayedWrites = await endFaults();
    await phone.client.sender.flushOutbox();
    for (const config of delayedWrites) await sendRequest(config);
    await phone.client.synchronizeFlight();

    expect(phone.getState()).toMatchObject({ queuedOperations: [], deadLetters: [] });
    expect(getDisplayedState(phone)).toEqual(getExpectedState());
    expect(getStrokesByHole(getMockScorecard().players[0])).toEqual(expected.strokes);
    expect(flightRecords.flight.progress.holeLogs).toEqual(getExpectedState().holeLogs);
    expect(messageRecords.messages.map(({ body }) => body)).toEqual(expected.replies);
  } finally {
    phone.flightRuntime.stop();
    await endFaults();
  }
}

it('shows and delivers every write despite restarts and lost, repeated or reordered responses', async () => {
  const steps = fc.array(stepArbitrary, { minLength: 8, maxLength: 20 });
  const faults = fc.array(faultArbitrary, { minLength: 3, maxLength: 11 });

  await fc.assert(fc.asyncProperty(steps, faults, runScenario), { seed: 20270109, numRuns: 15 });

  expect(injectedFaults.size).toBe(5);
});
