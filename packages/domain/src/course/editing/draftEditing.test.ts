import { describe, expect, it } from 'vitest';

import { createCirclePolygon, movePoint } from '../../geometry/index.ts';
import { addTeeSet, setHoleCount } from './courseEdits.ts';
import { createCourseDraft, createHoleDraft } from '../drafts.ts';
import { findHoleAtPoint, findUnplacedHole, listHoleParts, setHolePart } from './holeParts.ts';
import { applyImportedCourse, listChangedHoleNumbers, mergeCourseChanges } from './mergeDrafts.ts';

const TEE = { lat: 52, lng: 5 };
const BEND = { lat: 52.002, lng: 5.001 };
const GREEN = { lat: 52.003, lng: 5 };
const OUTLINE = createCirclePolygon(BEND, 20);
const RED_TEES = { id: 'red', name: 'Red', colour: 'red', courseRating: 35, slope: 120 };

function createHole(values = {}) {
  return { ...createHoleDraft(1), par: 4, tee: TEE, greenCentre: GREEN, ...values };
}

function createCourse(values = {}) {
  const defaults = { name: 'Heron Lakes', timeZone: 'UTC', holeCount: 9, holes: [createHole()] };
  return createCourseDraft({ ...defaults, ...values });
}

describe('hole parts', () => {
  it('lists the default green outline and centre line', () => {
    const kinds = listHoleParts(createHole()).map(({ part }) => part.kind);

    expect(kinds).toEqual(['tee', 'greenCentre', 'green', 'centreLine']);
  });

  it('moves the start of a drawn centre line with the tee', () => {
    const tee = movePoint(TEE, 30, 90);

    const hole = setHolePart(createHole({ centreLine: [TEE, BEND, GREEN] }), { kind: 'tee' }, [
      tee,
    ]);

    expect(hole.centreLine).toEqual([tee, BEND, GREEN]);
  });

  it("moves a tee set's marker that is on the tee with the tee", () => {
    const teePoints = [
      { teeSetId: 'white', point: TEE },
      { teeSetId: 'red', point: BEND },
    ];
    const tee = movePoint(TEE, 30, 90);

    const hole = setHolePart(createHole({ teePoints }), { kind: 'tee' }, [tee]);

    expect(hole.teePoints.map(({ point }) => point)).toEqual([tee, BEND]);
  });

  it.each([
    [40, 1],
    [60, undefined],
  ])('at %i m from a centre line finds hole %s', (meters, expected) => {
    const holes = [createHole(), createHoleDraft(2)];

    expect(findHoleAtPoint(holes, movePoint(TEE, meters, 90))?.number).toBe(expected);
  });

  it('reverses a centre line that is drawn from the green', () => {
    const hole = setHolePart(createHole(), { kind: 'centreLine' }, [GREEN, BEND, TEE]);

    expect(hole.centreLine).toEqual([TEE, BEND, GREEN]);
  });

  it('moves the green centre into an outline that is drawn elsewhere', () => {
    expect(setHolePart(createHole(), { kind: 'green' }, OUTLINE).greenCentre).toEqual(BEND);
  });

  it('keeps a green centre that is inside the new outline', () => {
    const outline = createCirclePolygon(movePoint(GREEN, 5, 0), 20);

    expect(setHolePart(createHole(), { kind: 'green' }, outline).greenCentre).toEqual(GREEN);
  });

  it('keeps the island of a lake that is reshaped', () => {
    const innerRings = [createCirclePolygon(BEND, 5)];
    const hazards = [{ type: 'water', polygon: createCirclePolygon(BEND, 30), innerRings }];

    const hole = setHolePart(createHole({ hazards }), { kind: 'water', index: 0 }, OUTLINE);

    expect(hole.hazards).toEqual([{ type: 'water', polygon: OUTLINE, innerRings }]);
  });

  it('removes only the hazard at the index', () => {
    const hazards = ['bunker', 'water'].map((type) => ({ type, polygon: OUTLINE, innerRings: [] }));

    const hole = setHolePart(createHole({ hazards }), { kind: 'bunker', index: 0 }, []);

    expect(hole.hazards.map(({ type }) => type)).toEqual(['water']);
  });

  it('wraps to an earlier unplaced hole', () => {
    const holes = [createHole(), createHoleDraft(2), createHole({ number: 3 })];

    expect(findUnplacedHole(holes, 3).number).toBe(2);
  });
});

describe('course settings', () => {
  it('gives a new tee set an unused colour', () => {
    expect(addTeeSet(createCourse(), 'second').teeSets[1]).toMatchObject({
      name: 'Yellow',
      colour: 'yellow',
    });
  });

  it('removes a break after hole 9 when the course becomes nine holes', () => {
    const course = createCourse({ holeCount: 18, halfwayBreak: { afterHole: 9, maxMinutes: 10 } });

    expect(setHoleCount(course, 9).halfwayBreak).toBeNull();
  });
});

describe('merging drafts', () => {
  it('keeps changes to different fields of one hole', () => {
    const changed = createCourse({ holes: [createHole({ par: 5 })] });
    const target = createCourse({ town: 'Eastmere', holes: [createHole({ parTimeMin: 16 })] });

    const merged = mergeCourseChanges(createCourse(), changed, target);

    expect([merged.town, merged.holes[0].par, merged.holes[0].parTimeMin]).toEqual([
      'Eastmere',
      5,
      16,
    ]);
  });

  it('prefers the change when the target differs in the same field', () => {
    const [changed, target] = [8, 12].map((teeIntervalMin) => createCourse({ teeIntervalMin }));

    expect(mergeCourseChanges(createCourse(), changed, target).teeIntervalMin).toBe(8);
  });

  it('drops the marker of a tee set that the target removed', () => {
    const teePoints = [{ teeSetId: 'white', point: TEE }];
    const changed = createCourse({ holes: [createHole({ teePoints })] });

    const merged = mergeCourseChanges(
      createCourse(),
      changed,
      createCourse({ teeSets: [RED_TEES] }),
    );

    expect(merged.holes[0].teePoints).toEqual([]);
  });

  it('lists a removed hole as changed', () => {
    const base = createCourse({ holeCount: 18, holes: [createHole(), createHole({ number: 12 })] });

    expect(listChangedHoleNumbers(base, createCourse())).toEqual([12]);
  });

  it('keeps the name and the settings that an imported file lacks', () => {
    const settings = { name: 'Heron Lakes', teeIntervalMin: 8, teeSets: [RED_TEES] };
    const imported = createCourse({ name: 'Heron Lakes GC', town: 'Eastmere' });

    const course = applyImportedCourse(createCourse(settings), imported);

    expect(course).toMatchObject({ ...settings, town: 'Eastmere' });
  });

  it('replaces all holes with the imported ones', () => {
    const imported = createCourse({ holeCount: 18, holes: [createHole({ number: 2 })] });

    expect(applyImportedCourse(createCourse(), imported).holes).toEqual(imported.holes);
  });
});
