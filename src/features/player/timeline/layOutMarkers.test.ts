import { layOutMarkers } from './layOutMarkers';

const buildPin = (x: number) => ({ x, inset: 0, width: 90 });

test('leaves distant markers whole', () => {
  expect(layOutMarkers([buildPin(10), buildPin(200)], 360)).toEqual([
    { left: 10, width: 90 },
    { left: 200, width: 90 },
  ]);
});

test('shortens a label that would reach the next marker', () => {
  expect(layOutMarkers([buildPin(10), buildPin(80)], 360)[0]).toEqual({ left: 10, width: 67 });
});

test('shows an icon and moves the next marker aside when two coincide', () => {
  const marker = { x: 100, inset: 10, width: 60 };

  expect(layOutMarkers([marker, marker], 360)).toEqual([
    { left: 90, width: 20 },
    { left: 113, width: 60 },
  ]);
});

test('keeps markers at both ends inside the lane', () => {
  expect(layOutMarkers([{ x: 0, inset: 10, width: 20 }, buildPin(360)], 360)).toEqual([
    { left: 0, width: 20 },
    { left: 270, width: 90 },
  ]);
});
