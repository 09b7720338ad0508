import { calculatePopoverPosition } from './popoverPosition';

function calculatePositionAt(x, y) {
  return calculatePopoverPosition({ x, y, width: 48, height: 48 }, { width: 1000, height: 800 });
}

it('opens below the anchor', () => {
  expect(calculatePositionAt(100, 100)).toEqual({
    left: 100,
    width: 248,
    top: 152,
    maxHeight: 640,
  });
});

it('opens above an anchor near the bottom edge', () => {
  expect(calculatePositionAt(100, 700)).toMatchObject({ bottom: 104, maxHeight: 688 });
});

it('aligns right with an anchor near the right edge', () => {
  expect(calculatePositionAt(900, 100)).toMatchObject({ left: 700 });
});
