import { createCourseDraft, createHoleDraft, listCourseProblems } from '@fairpace/domain';
import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createHeronLakesCourse } from '../../dev/demoCourses/index.ts';
import {
  listHoleWays,
  serializeGeoJson,
  serializeOsmXml,
  serializeOverpassJson,
} from '../../dev/demoCourses/osmFiles.ts';
import { exportCourse } from '../../src/courses/setup/exportCourse.ts';
import { parseCourseFile } from '../../src/courses/import/parseCourseFile.ts';
import { createCircleWay, createHoleWay, createPoint, parseText } from '../support/courseFiles.ts';

const HERON_LAKES = createHeronLakesCourse();

function summarizeHole({ number, par, strokeIndex, tee, teeBoxes, fairways, hazards }) {
  const bunkerCount = hazards.filter(({ type }) => type === 'bunker').length;
  return [number, par, strokeIndex, tee, teeBoxes.length, fairways.length, bunkerCount];
}

function createNode(id, east, north) {
  const { lat, lng } = createPoint(east, north);
  return { type: 'node', id, lat, lon: lng };
}

it.each([
  ['GeoJSON', serializeGeoJson],
  ['Overpass JSON', serializeOverpassJson],
  ['OSM XML', serializeOsmXml],
])('rebuilds a publishable course from %s', (_format, serializeWays) => {
  const [{ course, warnings }] = parseText(
    serializeWays(HERON_LAKES.holes.flatMap(listHoleWays).reverse()),
  );

  expect(course.holes.map(summarizeHole)).toEqual(HERON_LAKES.holes.map(summarizeHole));
  expect(listCourseProblems(course)).toEqual([]);
  expect(warnings).toEqual([]);
});

describe('Overpass JSON with node references', () => {
  const hole = { type: 'way', id: 1, nodes: [1, 2], tags: { golf: 'hole', ref: '1', par: '4' } };
  const holeNodes = [createNode(1, 0, 0), createNode(2, 0, 300)];

  function parseElements(elements) {
    return parseText(JSON.stringify({ elements: [hole, ...elements, ...holeNodes] }))[0];
  }

  it('assembles a multipolygon from ways in either direction', () => {
    const members = [
      [2, 'outer'],
      [3, 'outer'],
      [4, 'inner'],
    ].map(([ref, role]) => ({ type: 'way', ref, role }));
    const positions = [
      [-20, 100],
      [20, 100],
      [20, 250],
      [-20, 250],
      [5, 150],
      [15, 150],
      [10, 170],
    ];

    const { course } = parseElements([
      { type: 'relation', id: 1, members, tags: { golf: 'fairway' } },
      { type: 'way', id: 2, nodes: [3, 4, 5] },
      { type: 'way', id: 3, nodes: [3, 6, 5] },
      { type: 'way', id: 4, nodes: [7, 8, 9, 7] },
      ...positions.map((position, index) => createNode(index + 3, ...position)),
    ]);

    const [{ polygon, innerRings }] = course.holes[0].fairways;
    expect([polygon, ...innerRings].map((ring) => ring.length)).toEqual([4, 3]);
  });

  it('keeps the tags of a way that is listed again without them', () => {
    expect(parseElements([{ type: 'way', id: 1, nodes: [1, 2] }]).course.holes[0].par).toBe(4);
  });

  it('counts the features whose geometry is missing', () => {
    const { warnings } = parseElements([
      { type: 'relation', id: 1, tags: { golf: 'fairway' } },
      { type: 'way', id: 2, nodes: [1, 2, 99, 1], tags: { golf: 'fairway' } },
    ]);

    expect(warnings).toContainEqual(
      expect.stringMatching(/^2 fairways were left out: no complete geometry/),
    );
  });

  it('takes the name from a golf route', () => {
    const route = {
      type: 'relation',
      id: 1,
      members: [{ type: 'way', ref: 1 }],
      tags: { route: 'golf', name: 'Dunes' },
    };

    expect(parseElements([route]).course.name).toBe('Dunes');
  });
});

describe('OSM XML', () => {
  const boundary = createCircleWay({ leisure: 'golf_course', name: 'Côte & Mer' }, 0, 0, 900);
  const xml = serializeOsmXml([createHoleWay(1, 0), createHoleWay(2, 100), boundary]);

  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${xml}`)],
    ['UTF-16', Buffer.from(`\uFEFF${xml}`, 'utf16le')],
    ['a declared Latin-1', Buffer.from(xml.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ])('decodes accents and entities in %s', (_encoding, content) => {
    expect(parseCourseFile(content)[0].course.name).toBe('Côte & Mer');
  });

  it('ignores a way that an editor marked as deleted', () => {
    const [{ course }] = parseText(xml.replace('<way id="2"', '<way id="2" action="delete"'));

    expect(course.holes[1].tee).toBeNull();
  });
});

it.each([
  ['nested tags', { id: 7, tags: { golf: 'hole', ref: '2', par: '5' } }],
  ['numbers, nulls and upper-case keys', { GOLF: 'Hole', REF: 2, PAR: 5, NAME: null }],
])('reads GeoJSON properties with %s', (_form, properties) => {
  const collection = JSON.parse(serializeGeoJson([createHoleWay(1, 0)]));
  collection.features[0].properties = properties;

  expect(parseText(JSON.stringify(collection))[0].course.holes[1].par).toBe(5);
});

it.each([serializeGeoJson, serializeOverpassJson])(
  'reads coordinates as text from %o',
  (serializeWays) => {
    const text = serializeWays([createHoleWay(1, 0)]).replaceAll(/-?\d+\.\d+/g, '"$&"');

    expect(parseText(text)[0].course.holes[0].tee).toEqual(createPoint(0, 0));
  },
);

describe('an exported course', () => {
  const incompleteDraft = createCourseDraft({
    name: 'Draft',
    timeZone: 'Australia/Sydney',
    holeCount: 9,
    halfwayBreak: { afterHole: 5, maxMinutes: 10 },
    holes: [
      {
        ...createHoleDraft(1),
        parTimeMin: 12.5,
        tee: createPoint(0, 0),
        greenCentre: createPoint(0, 300),
      },
      { ...createHoleDraft(4), par: 3 },
    ],
  });

  const completeDraft = {
    ...HERON_LAKES,
    holes: HERON_LAKES.holes.map((hole) => omit(hole, ['id', 'label'])),
  };

  it.each([
    ['complete', completeDraft],
    ['incomplete', incompleteDraft],
  ])('imports back unchanged when %s', (_state, course) => {
    expect(parseText(JSON.stringify(exportCourse(course)))).toEqual([{ course, warnings: [] }]);
  });

  it('reports a shape that was added without a hole number', () => {
    const exported = exportCourse(incompleteDraft);
    exported.features.push(
      ...JSON.parse(serializeGeoJson([createCircleWay({ golf: 'bunker' }, 0, 200, 5)])).features,
    );

    expect(parseText(JSON.stringify(exported))[0].warnings).toEqual([
      '1 bunker was left out: no hole number in the "ref" tag.',
    ]);
  });
});
