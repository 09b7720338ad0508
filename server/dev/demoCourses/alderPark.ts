import { type CompleteCourse, type CourseDraft, joinNines, type TeeSet } from '@fairpace/domain';

import { generateCourse } from './generateCourse.ts';
import { defineHole } from './layout.ts';

/** One loop from the clubhouse and back. Each nine turns it by a third of a circle. */
const LOOP = [
  defineHole(4, 5, '45,60 150,290 175,420', [225], [4, 8.5]),
  defineHole(5, 1, '215,460 330,680 380,800 390,915', [-240, 385], [3.5, 10]),
  defineHole(3, 9, '350,955 200,990', [], [2, 8.5]),
  defineHole(4, 3, '150,1010 -80,1040 -200,990', [230], [8, 1]),
  defineHole(4, 7, '-250,965 -370,770 -365,640', [-220], [4, 9]),
  defineHole(3, 8, '-315,620 -205,740', [], [4, 8]),
  defineHole(5, 2, '-180,790 60,860 190,790 180,670', [235, -400], [8, 2.5]),
  defineHole(4, 4, '130,640 -100,600 -200,520', [-225], [3.5, 9]),
  defineHole(4, 6, '-185,465 -90,250 -25,70', [215], [3.5, 12]),
];

const TEE_SETS: TeeSet[] = [
  { id: 'white', name: 'White', colour: 'white', courseRating: 35.9, slope: 128 },
  {
    id: 'gold',
    name: 'Gold',
    colour: 'gold',
    courseRating: 34.6,
    slope: 121,
    womensCard: { courseRating: 37.4, slope: 131, pars: [5] },
  },
];

function rotateRoute(route: string, degrees: number): string {
  const [sine, cosine] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const points = route.split(' ').map((pair) => {
    const [east = NaN, north = NaN] = pair.split(',').map(Number);
    return [east * cosine + north * sine, north * cosine - east * sine].map(Math.round).join(',');
  });
  return points.join(' ');
}

function createNine(name: string, degrees: number): CompleteCourse {
  const course = generateCourse({
    name,
    town: 'Wendle',
    holeCount: 9,
    clubhouse: { lat: 52.214, lng: -1.352 },
    halfwayBreak: null,
    proShopPhone: '+44 1632 960274',
    teeSets: TEE_SETS,
    holes: LOOP.map((hole) => ({ ...hole, route: rotateRoute(hole.route, degrees) })),
    treeShare: 0.6,
    lakes: [],
  });
  return { ...course, nines: [{ name }] };
}

function createCombination(first: CourseDraft, second: CourseDraft): CourseDraft {
  return {
    ...joinNines({ course: first, nineIndex: 0 }, { course: second, nineIndex: 0 }),
    name: `Alder Park ${first.name}/${second.name}`,
    parTimeFactors: {
      walking: { twoBall: 0.85, threeBall: 0.93, fourBall: 1 },
      carts: { twoBall: 0.8, threeBall: 0.88, fourBall: 0.95 },
    },
  };
}

/** A fictional 27-hole club's three combinations. Each nine is the first of one and the second of another. */
export function createAlderParkCourses(): [CourseDraft, CourseDraft, CourseDraft] {
  const [red, white, blue] = [
    createNine('Red', 0),
    createNine('White', 120),
    createNine('Blue', 240),
  ];
  return [
    createCombination(red, white),
    createCombination(white, blue),
    createCombination(blue, red),
  ];
}
