import { gzipSync } from 'node:zlib';

import { listCourseProblems, MAX_IMPORT_FILE_BYTES, swapLatLng } from '@fairpace/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  serializeGeoJson,
  serializeOsmXml,
  serializeOverpassJson,
} from '../../dev/demoCourses/osmFiles.ts';
import { courseDraftSchema } from '../../src/courses/courseSetup.schemas.ts';
import { exportCourse } from '../../src/courses/setup/exportCourse.ts';
import { ApiError } from '../../src/errors/apiError.ts';
import {
  createCircleWay,
  createHoleWay,
  createRouting,
  parseText,
} from '../support/courseFiles.ts';
import { buildCourse } from '../support/courses.ts';

const HOLE = createHoleWay(1, 0);
const GREEN = createCircleWay({ golf: 'green' }, 0, 300, 12);
const BUNKER = createCircleWay({ golf: 'bunker' }, 0, 250, 5);

function serializeHole(points) {
  return serializeGeoJson([{ ...HOLE, points }]);
}

function createRepeatedWayFile() {
  const way = { type: 'way', id: 1, nodes: range(5000) };
  const members = range(1000).map(() => ({ type: 'way', ref: 1 }));
  return JSON.stringify({
    elements: [way, { type: 'relation', id: 1, members, tags: { golf: 'green' } }],
  });
}

it.each([
  ['an empty file', ' \n', 'course_file_empty', /empty/],
  ['CSV', 'hole,par\n1,4', 'course_file_unsupported', /not GeoJSON/],
  ['an archive', gzipSync(serializeGeoJson([HOLE])), 'course_file_unsupported', /unpacked/],
  [
    'an unknown element type',
    '{"elements":[{"type":"wya"}]}',
    'course_file_malformed',
    /elements\.0\.type/,
  ],
  [
    'a coordinate that is not a number',
    serializeHole([HOLE.points[0], { lat: 'N/A', lng: 1 }]),
    'course_file_malformed',
    /coordinates\.1\.1: expected a number/,
  ],
  ['KML', '<kml></kml>', 'course_file_unsupported', /<kml>/],
  ['other JSON', '{"holes":[]}', 'course_file_unsupported', /"features"/],
  [
    'an Overpass timeout',
    '{"elements":[],"remark":"runtime error: Query timed out"}',
    'course_file_malformed',
    /timed out/,
  ],
  [
    'an entity definition',
    '<!DOCTYPE osm [<!ENTITY a "b">]><osm>&a;</osm>',
    'course_file_malformed',
    /entity/,
  ],
  ['a file without holes', serializeGeoJson([BUNKER]), 'course_file_without_holes', /golf=hole/],
  [
    'holes without geometry',
    serializeOverpassJson([{ ...HOLE, points: [] }]),
    'course_file_unusable_holes',
    /out geom/,
  ],
  [
    'holes drawn as areas',
    serializeHole(GREEN.points),
    'course_file_unusable_holes',
    /not drawn as a line/,
  ],
  [
    'swapped coordinates',
    serializeHole(HOLE.points.map(swapLatLng)),
    'course_file_unusable_holes',
    /swapped/,
  ],
  [
    'projected coordinates',
    serializeHole([
      { lat: 6e6, lng: 3e5 },
      { lat: 6e6, lng: 4e5 },
    ]),
    'course_file_unusable_holes',
    /WGS 84/,
  ],
  ['an oversized file', Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1), 'payload_too_large', /20971520/],
  ['deeply nested JSON', '['.repeat(100_000), 'file_too_complex', /nesting/],
  [
    'an XML way with too many children',
    `<osm><way>${'<nd/>'.repeat(250_000)}`,
    'file_too_complex',
    /one feature/,
  ],
  [
    'a long zigzag',
    serializeHole(range(30_000).map((index) => ({ lat: (index % 2) / 1000, lng: index / 1e6 }))),
    'course_file_unusable_holes',
    /too long/,
  ],
  ['deeply nested XML', '<osm>'.repeat(100_000), 'file_too_complex', /nesting/],
  ['millions of empty objects', `[${'{},'.repeat(3_000_000)}{}]`, 'file_too_complex', /objects/],
  ['a relation that repeats a long way', createRepeatedWayFile(), 'file_too_complex', /vertices/],
  [
    'stacked holes',
    serializeGeoJson(range(2000).map(() => HOLE)),
    'file_too_complex',
    /one location/,
  ],
])('names the cause for %s', (_kind, content, code, messagePattern) => {
  expect(() => parseText(content)).toThrow(
    expect.objectContaining({ code, message: expect.stringMatching(messagePattern) }),
  );
});

const WAYS = [
  ...createRouting([1, 2]),
  GREEN,
  createCircleWay({ golf: 'tee', tee: 'red' }, 0, 0, 5),
  createCircleWay({ golf: 'fairway' }, 0, 200, 30),
  createCircleWay({ natural: 'wood' }, -60, 150, 20),
  createCircleWay({ golf: 'green' }, 200, 300, 12),
  createHoleWay('', 200),
  createCircleWay({ natural: 'water' }, 50, 150, 20),
  createCircleWay({ leisure: 'golf_course', name: 'Dunes' }, 0, 0, 900),
];
const TOKEN_PATTERN = /"[^"]*"|-?[\d.]+/g;
const REPLACEMENTS = [
  'null',
  '[]',
  '{}',
  'true',
  '0',
  '-1',
  '90',
  '1e308',
  '-33.7',
  '151.3',
  '""',
  '"0"',
  '"90"',
  '"-33.7"',
  '"99"',
  '"constructor"',
  '"__proto__"',
  '"\\u0000"',
  '"hole"',
];

function parseOrRefuse(content) {
  try {
    return parseText(content).map(({ course }) => course);
  } catch (error) {
    if (error instanceof ApiError) return [];
    throw error;
  }
}

function createMutations(text) {
  const replacedTokens = fc
    .tuple(fc.constantFrom(...text.matchAll(TOKEN_PATTERN)), fc.constantFrom(...REPLACEMENTS))
    .map(
      ([token, replacement]) =>
        text.slice(0, token.index) + replacement + text.slice(token.index + token[0].length),
    );
  const replacedBytes = fc
    .tuple(fc.nat(text.length - 1), fc.nat(255))
    .map(([index, byte]) => Buffer.from(text).fill(byte, index, index + 1));
  return fc.noBias(fc.oneof(replacedTokens, replacedBytes));
}

const OSM_FILES = [
  ['GeoJSON', serializeGeoJson(WAYS)],
  ['Overpass JSON', serializeOverpassJson(WAYS)],
  ['OSM XML', serializeOsmXml(WAYS)],
];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 400 };

describe.each([
  ...OSM_FILES,
  ['exported GeoJSON', JSON.stringify(exportCourse(buildCourse({ holeCount: 9 })))],
])('%s', (_format, text) => {
  it('is refused when truncated', () => {
    const property = fc.property(fc.integer({ min: 1, max: text.length - 1 }), (length) => {
      expect(() => parseText(text.slice(0, length))).toThrow(/truncated/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is refused or gives valid drafts when mutated', () => {
    const property = fc.property(createMutations(text), (content) => {
      expect(courseDraftSchema.array().safeParse(parseOrRefuse(content)).error).toBeUndefined();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it.each(OSM_FILES)('imports no invalid geometry from mutated %s', (_format, text) => {
  const property = fc.property(createMutations(text), (content) => {
    const problems = parseOrRefuse(content).flatMap(listCourseProblems);

    expect(problems.filter(({ code }) => code !== 'missing_value')).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
