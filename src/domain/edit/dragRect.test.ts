import { findCornerAt, findRectIndexAt, moveRect, resizeRect } from './dragRect';

const LIMITS = { x: 0, y: 0, width: 400, height: 300 };
const RECT = { x: 20, y: 20, width: 100, height: 50 };
const CENTER_LINES = { xs: [200], ys: [150] };
const BOTTOM_RIGHT = { x: 1, y: 1 } as const;

test.each([
  [124, 150, 200],
  [123, 143, null],
])('a drag by %i points ends at x %i with the guide %s', (offsetX, expectedX, expectedGuide) => {
  expect(moveRect(RECT, { x: offsetX, y: 0 }, LIMITS, CENTER_LINES)).toMatchObject({
    rect: { x: expectedX, y: 20 },
    guideX: expectedGuide,
    guideY: null,
  });
});

test('a drag stops at the limits', () => {
  expect(moveRect(RECT, { x: 900, y: -900 }, LIMITS, CENTER_LINES).rect).toMatchObject({ x: 300, y: 0 });
});

test('a locked resize keeps the aspect ratio and stops at the limits', () => {
  expect(resizeRect(RECT, BOTTOM_RIGHT, { x: 900, y: 0 }, LIMITS, true)).toEqual({
    x: 20,
    y: 20,
    width: 380,
    height: 190,
  });
});

test('a free resize keeps the opposite corner', () => {
  expect(resizeRect(RECT, { x: -1, y: -1 }, { x: 30, y: -10 }, LIMITS, false)).toEqual({
    x: 50,
    y: 10,
    width: 70,
    height: 60,
  });
});

test('a resize cannot turn the rectangle inside out', () => {
  expect(resizeRect(RECT, BOTTOM_RIGHT, { x: -900, y: -900 }, LIMITS, true)).toMatchObject({
    width: 16,
    height: 8,
  });
});

test.each([
  [127, 0],
  [128, -1],
])('a touch at y %i finds a 10-point item within 44 points: index %i', (y, expectedIndex) => {
  expect(findRectIndexAt([{ x: 0, y: 100, width: 60, height: 10 }], { x: 30, y })).toBe(expectedIndex);
});

test('a touch finds the upper of two rectangles', () => {
  expect(findRectIndexAt([LIMITS, RECT], { x: 30, y: 30 })).toBe(1);
});

test('the middle of a small rectangle is no corner', () => {
  const rect = { x: 100, y: 100, width: 20, height: 12 };

  expect(findCornerAt(rect, { x: 110, y: 106 })).toBeNull();
  expect(findCornerAt(rect, { x: 130, y: 120 })).toEqual(BOTTOM_RIGHT);
});
