import { NO_ZOOM, panZoom, scaleZoom } from './pictureZoom';

const view = { width: 400, height: 200 };

test('keeps the pinched point in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 50 }, view)).toEqual({ x: -100, y: 50, scale: 2 });
});

test('stops at 8x', () => {
  expect(scaleZoom(NO_ZOOM, 20, { x: 200, y: 100 }, view).scale).toBe(8);
});

test('centers the picture when it is zoomed out completely', () => {
  const { x, y, scale } = scaleZoom({ x: 150, y: 40, scale: 2 }, 0.1, { x: 0, y: 0 }, view);

  expect([Math.abs(x), Math.abs(y), scale]).toEqual([0, 0, 1]);
});

test('pans only as far as the view stays covered', () => {
  expect(panZoom({ x: 0, y: 0, scale: 2 }, { x: 900, y: -30 }, view)).toEqual({ x: 200, y: -30, scale: 2 });
});
