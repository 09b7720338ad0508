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
    treeShare: 0.1,
    lakes: [
      '-520,545 -450,515 -380,520 -330,570 -250,575 -170,548 -60,535 40,535 120,555 180,600 270,625 340,590 410,555 480,555 470,610 400,620 350,675 270,660 190,680 140,615 60,590 10,625 -60,590 -130,600 -170,660 -250,620 -330,640 -390,575 -480,600',
      '-88,225 -70,160 -20,140 15,190 70,200 105,150 160,140 205,185 250,150 280,95 320,110 325,190 285,245 230,295 175,325 135,305 150,255 105,235 50,260 0,240 -40,295 -80,285',
      '-445,205 -425,135 -375,115 -345,165 -295,160 -275,215 -215,225 -200,290 -250,320 -295,270 -345,235 -380,275 -425,265',
    ],
  });
}
