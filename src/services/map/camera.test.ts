import fc from 'fast-check';

import { createPoint, MAP_ORIGIN, matchPoint } from '../../../test/support/maps';
import { interpolateCamera } from './animation';
import { calculateZoom, fitCamera, projectPosition, unprojectOffset, zoomCamera } from './camera';

const CAMERA = { centre: MAP_ORIGIN, metersPerPoint: 2, headingDegrees: 90 };
const SIZE = { width: 400, height: 600 };
const INSETS = { top: 100, right: 20, bottom: 60, left: 140 };

it('projects the heading to the top of the screen', () => {
  expect(projectPosition(createPoint(100, 0), CAMERA)).toEqual({
    x: expect.closeTo(0, 0),
    y: expect.closeTo(-50, 0),
  });
});

it('unprojects an offset to its position', () => {
  expect(unprojectOffset({ x: 10, y: -50 }, CAMERA)).toEqual(matchPoint(100, -20));
});

it('fits any points inside the insets at any heading', () => {
  const meters = fc.integer({ min: -600, max: 600 });
  const point = fc.tuple(meters, meters).map(([east, north]) => createPoint(east, north));

  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), fc.nat(359), (points, headingDegrees) => {
      const camera = fitCamera({ points, headingDegrees, insets: INSETS, minSpanMeters: 50 }, SIZE);

      const outside = points
        .map((position) => projectPosition(position, camera))
        .filter(({ x, y }) => x < -60.5 || x > 180.5 || y < -200.5 || y > 240.5);
      expect(outside).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('fits into a quarter of the viewport when the insets cover all of it', () => {
  const insets = { top: 400, right: 300, bottom: 400, left: 300 };

  const camera = fitCamera(
    { points: [MAP_ORIGIN], headingDegrees: 0, insets, minSpanMeters: 200 },
    SIZE,
  );

  expect(camera.metersPerPoint).toBe(2);
});

it('keeps the focus in place when zooming', () => {
  const focus = { x: 10, y: -50 };

  expect(unprojectOffset(focus, zoomCamera(CAMERA, 4, focus))).toEqual(matchPoint(100, -20));
});

it('limits the zoom', () => {
  expect(zoomCamera(CAMERA, 1e6).metersPerPoint).toBe(0.04);
});

it('converts the scale of the equator at zoom 0 of a 256-point tile', () => {
  const camera = { centre: { lat: 0, lng: 0 }, metersPerPoint: 156_543.03, headingDegrees: 0 };

  expect(calculateZoom(camera, 256)).toBeCloseTo(0);
});

it('rotates the shorter way between two headings', () => {
  const camera = interpolateCamera(
    { ...CAMERA, headingDegrees: 170 },
    { ...CAMERA, headingDegrees: -170 },
    0.5,
  );

  expect(camera.headingDegrees).toBe(180);
});
