import { movePoint } from '@fairpace/domain';

import { MOCK_COURSE } from '../../../dev/mock-server/handlers/courses/courses';
import { describeFlag } from './flagWording';

// The hole runs north to a round green with a radius of 15 m.
const [HOLE] = MOCK_COURSE.holes;

it.each([
  [0, '20 m on · centre'],
  [90, '15 m on · 5 m right'],
  [180, '10 m on · centre'],
  [270, '15 m on · 5 m left'],
])(
  'describes a flag 5 m from the centre at a bearing of %d as "%s"',
  (bearingDegrees, expected) => {
    const flag = movePoint(HOLE.greenCentre, 5, bearingDegrees);

    expect(describeFlag(HOLE, flag, 'meters')).toBe(expected);
  },
);
