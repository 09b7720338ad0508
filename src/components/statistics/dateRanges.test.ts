import { parseDateRange } from './dateRanges';

it.each([
  ['missing', {}],
  ['reversed', { from: '2026-06-02', to: '2026-06-01' }],
  ['invalid', { from: '2026-02-30', to: '2026-06-01' }],
])('replaces a %s range with the last 30 days', (_, params) => {
  expect(parseDateRange(params, '2026-06-12')).toEqual({ from: '2026-05-14', to: '2026-06-12' });
});
