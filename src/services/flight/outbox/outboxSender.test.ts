import { MS_PER_DAY, MS_PER_SECOND } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';

import { UserStorage } from '../../storage/userStorage';
import { Outbox, readOutbox } from './outbox';
import { OutboxSender } from './outboxSender';
import { createFlightStore } from '../flightStore';

const storage = new UserStorage('user-1');

let outbox;
let sender;
let sendBatch;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  await AsyncStorage.clear();
  const store = createFlightStore('user-1', {
    cachedFlight: null,
    queuedOperations: [],
    deadLetters: [],
  });
  sendBatch = jest.fn(async () => undefined);
  outbox = new Outbox(store, storage, jest.fn());
  sender = new OutboxSender(store, outbox, sendBatch, jest.fn());
});

afterEach(() => {
  sender.stop();
  jest.useRealTimers();
});

async function addOperations(types, overrides) {
  for (const type of types)
    await outbox.addOperation({ type, flightId: 'flight-1', at: Date.now(), ...overrides });
}

function listSentBatches() {
  return sendBatch.mock.calls.map(([batch]) => `${batch.length} ${batch[0].type}`);
}

it('sends replies first, then everything else in recorded order', async () => {
  await addOperations(['fix', 'reply', 'fix', 'set_hole', 'fix', 'score', 'finish']);

  await sender.flushOutbox();

  expect(listSentBatches()).toEqual([
    '1 reply',
    '2 fix',
    '1 set_hole',
    '1 fix',
    '1 score',
    '1 finish',
  ]);
});

it('sends at most 500 fixes in one request', async () => {
  await addOperations(Array(501).fill('fix'));

  await sender.flushOutbox();

  expect(listSentBatches()).toEqual(['500 fix', '1 fix']);
});

it.each([
  ['expired fixes', { at: -MS_PER_DAY }],
  ["another flight's fixes", { flightId: 'flight-0' }],
])('sends %s in a request of their own', async (_, overrides) => {
  await addOperations(['fix', 'fix'], overrides);
  await addOperations(['fix']);

  await sender.flushOutbox();

  expect(listSentBatches()).toEqual(['2 fix', '1 fix']);
});

it('doubles the retry delay up to 30 s', async () => {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptSeconds = [];
  sendBatch.mockImplementation(async () => {
    attemptSeconds.push(Date.now() / MS_PER_SECOND);
    throw new Error('offline');
  });
  await addOperations(['score']);

  await sender.flushOutbox();
  await jest.advanceTimersByTimeAsync(100 * MS_PER_SECOND);
  randomSpy.mockRestore();

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
});

it('does not end a backoff for a new operation', async () => {
  sendBatch.mockRejectedValue(new Error('offline'));
  await addOperations(['score']);
  await sender.flushOutbox();

  sender.requestFlush();
  await jest.advanceTimersByTimeAsync(0);

  expect(sendBatch).toHaveBeenCalledTimes(1);
});

it('keeps one dead letter for a rejected batch of fixes', async () => {
  sendBatch.mockResolvedValue({ code: 'forbidden', params: {} });
  await addOperations(['fix', 'fix', 'fix']);

  await sender.flushOutbox();

  expect(await readOutbox(storage)).toMatchObject({
    queuedOperations: [],
    deadLetters: [{ type: 'fix' }],
  });
});

it('keeps the latest 200 dead letters', async () => {
  sendBatch.mockResolvedValue('late_score');
  await addOperations(Array(202).fill('score'));

  await sender.flushOutbox();

  const { deadLetters } = await readOutbox(storage);
  expect(deadLetters.map(({ sequence }) => sequence)).toEqual(range(3, 203));
});

it('stores each operation under its user, with the format version', async () => {
  await addOperations(['finish']);

  expect(JSON.parse(await AsyncStorage.getItem('user:user-1:outbox:1'))).toEqual({
    version: 2,
    state: { type: 'finish', flightId: 'flight-1', at: 0, sequence: 1 },
  });
});
