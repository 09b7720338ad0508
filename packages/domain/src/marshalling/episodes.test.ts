import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { MS_PER_MINUTE } from '../time.ts';
import { recordSuspect } from './episodes.ts';

const FLIGHT = { type: 'slow_flight', groupIds: ['b'] };
const SECTION = { type: 'delay_section', groupIds: ['a', 'b'] };

/** Each period is `[suspect, firstMinute, lastMinute]`. */
function listAlertMinutes(...periods) {
  const episodes = new Map();
  for (const [suspect, firstMinute, lastMinute] of periods) {
    for (const minute of range(firstMinute, lastMinute + 1)) {
      const episode = recordSuspect([...episodes.values()], suspect, minute * MS_PER_MINUTE);
      episodes.set(episode.startedAt, episode);
    }
  }
  return [...episodes.values()].flatMap(({ alertedAt }) =>
    alertedAt ? alertedAt / MS_PER_MINUTE : [],
  );
}

it.each([
  ['alerts once for a cause that lasts', [[FLIGHT, 10, 90]], [12]],
  [
    'ignores a cause that flickers',
    [
      [FLIGHT, 10, 11],
      [FLIGHT, 15, 16],
    ],
    [],
  ],
  [
    'stays silent when a cause returns soon',
    [
      [FLIGHT, 10, 20],
      [FLIGHT, 50, 60],
    ],
    [12],
  ],
  [
    'alerts again when a cause returns after an hour',
    [
      [FLIGHT, 10, 20],
      [FLIGHT, 80, 90],
    ],
    [12, 82],
  ],
  [
    'alerts again when a section narrows to a flight',
    [
      [SECTION, 10, 20],
      [FLIGHT, 21, 30],
    ],
    [12, 23],
  ],
  [
    'stays silent when a flight widens to a section',
    [
      [FLIGHT, 10, 20],
      [SECTION, 21, 30],
    ],
    [12],
  ],
])('%s', (_name, periods, expectedMinutes) => {
  expect(listAlertMinutes(...periods)).toEqual(expectedMinutes);
});
