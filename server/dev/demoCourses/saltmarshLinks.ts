import type { CompleteCourse } from '@fairpace/domain';

import { generateCourse } from './generateCourse.ts';
import { defineHole } from './layout.ts';

/** A fictional links beside a tidal creek: 9 holes, par 36. */
export function createSaltmarshLinksCourse(): CompleteCourse {
  return generateCourse({
    name: 'Saltmarsh Links',
    town: 'Curlew Staithe',
    holeCount: 9,
    clubhouse: { lat: 52.872, lng: 0.108 },
    halfwayBreak: null,
    proShopPhone: '+44 1632 960209',
    teeSets: [
      { id: 'white', name: 'White', colour: 'white', courseRating: 36.1, slope: 126 },
      { id: 'yellow', name: 'Yellow', colour: 'yellow', courseRating: 35.3, slope: 121 },
      { id: 'red', name: 'Red', colour: 'red', courseRating: 34.4, slope: 116 },
    ],
    holes: [
      defineHole(4, 7, '-50,5 -275,-15 -390,35', [-210, 245], [4, 8]),
      defineHole(4, 3, '-442,60 -510,285 -465,410', [215, 248], [8.5, 2]),
      defineHole(3, 9, '-440,462 -295,500', [], [4, 8, 1]),
      defineHole(5, 1, '-240,520 0,480 145,505 240,560', [225, 258, 405], [3.5, 12]),
      defineHole(4, 5, '298,565 500,465 540,345', [-205, 235], [4, 9]),
      defineHole(4, 2, '535,287 495,55 370,-15', [-235], [3.5, 8]),
      defineHole(3, 8, '338,35 380,198', [], [3.5, 11]),
      defineHole(5, 4, '380,257 180,380 35,385 -65,350', [240, -370, 405], [8, 2.5]),
      defineHole(4, 6, '-123,360 -130,140 -20,80', [205, 238], [3.5, 9]),
    ],
    lakes: [
      '-520,545 -430,520 -340,560 -240,580 -120,545 0,530 110,545 190,600 290,625 410,565 480,560 450,630 310,690 170,670 70,610 -40,615 -150,660 -290,650 -390,595 -490,600',
      '-85,215 -40,160 40,175 110,150 200,165 275,120 325,160 300,235 230,295 160,335 110,285 30,265 -60,290',
      '-440,200 -400,125 -320,130 -285,200 -215,235 -215,305 -290,320 -345,255 -410,265',
    ],
  });
}
