import { calculateLineLengthMeters } from '@fairpace/domain';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { serializeGeoJson, serializeOverpassJson } from '../../dev/demoCourses/osmFiles.ts';
import {
  createCircleWay,
  createHoleWay,
  createPoint,
  importWays,
  parseText,
} from '../support/courseFiles.ts';

const HOLE = createHoleWay(1, 0);

function createLineWay(tags, lengthMeters = 80) {
  return { tags, points: [createPoint(40, 0), createPoint(40, lengthMeters)] };
}

function importScenery(ways) {
  return importWays([HOLE, ...ways])[0].course.scenery;
}

function addGeometry(geometry, properties) {
  const { features } = JSON.parse(serializeGeoJson([HOLE]));
  const file = JSON.stringify({ features: [...features, { properties, geometry }] });
  return parseText(file)[0].course.scenery;
}

it.each([
  ['wood', createCircleWay({ natural: 'wood' }, 60, 150, 20)],
  ['wood', createCircleWay({ landuse: 'forest' }, 60, 150, 20)],
  ['path', createLineWay({ golf: 'cartpath' })],
  ['stream', createLineWay({ waterway: 'stream' })],
])('keeps a %s', (type, way) => {
  expect(importScenery([way])).toMatchObject([{ type }]);
});

it('keeps a tree that is a node', () => {
  const { lat, lng } = createPoint(30, 100);
  const { elements } = JSON.parse(serializeOverpassJson([HOLE]));
  const tree = { type: 'node', id: 1, lat, lon: lng, tags: { natural: 'tree' } };

  const [{ course }] = parseText(JSON.stringify({ elements: [...elements, tree] }));

  expect(course.scenery).toEqual([{ type: 'tree', points: [{ lat, lng }] }]);
});

it('plants a row of trees every 8 m', () => {
  expect(importScenery([createLineWay({ natural: 'tree_row' }, 36)])).toHaveLength(5);
});

it('keeps the inner ring of a wood as a clearing', () => {
  const coordinates = [100, 50].map((radiusMeters) =>
    createCircleWay({}, 0, 150, radiusMeters).points.map(({ lat, lng }) => [lng, lat]),
  );

  const scenery = addGeometry({ type: 'Polygon', coordinates }, { natural: 'wood' });

  expect(scenery.map(({ type }) => type)).toEqual(['wood', 'clearing']);
});

it('cuts a river off 150 m past the holes', () => {
  const [{ points }] = importScenery([createLineWay({ waterway: 'river' }, 9000)]);

  expect(calculateLineLengthMeters(points)).toBeCloseTo(450, -1);
});

it('leaves out a stream in a culvert', () => {
  expect(importScenery([createLineWay({ waterway: 'stream', tunnel: 'culvert' })])).toEqual([]);
});

it('imports the holes despite invalid scenery', () => {
  expect(addGeometry({ type: 'Point', coordinates: 'x' }, { natural: 'tree' })).toEqual([]);
});

it('limits the scenery of a dense file', () => {
  const rows = range(120).map(() => createLineWay({ natural: 'tree_row' }, 300));

  expect(importScenery(rows)).toHaveLength(3000);
});
