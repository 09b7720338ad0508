import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { delay, noop, range } from 'es-toolkit';

import { refetchAfterChange } from './refetchAfterChange';

const QUERY_KEY = ['hole'];

/** Starts a request that has already read `record.holeNumber`. */
function startRequest(record) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryFn = jest.fn(async () => {
    const { holeNumber } = record;
    await delay(0);
    return holeNumber;
  });
  new QueryObserver(client, { queryKey: QUERY_KEY, queryFn }).subscribe(noop);
  return { client, queryFn };
}

it('fetches a change that the request in progress missed', async () => {
  const record = { holeNumber: 1 };
  const { client } = startRequest(record);
  record.holeNumber = 2;

  await refetchAfterChange(client, QUERY_KEY);

  expect(client.getQueryData(QUERY_KEY)).toBe(2);
});

it('makes one further request for a burst of changes', async () => {
  const { client, queryFn } = startRequest({ holeNumber: 1 });

  await Promise.all(range(60).map(() => refetchAfterChange(client, QUERY_KEY)));

  expect(queryFn).toHaveBeenCalledTimes(2);
});
