import { fitFontSize, measureText } from './measureText';
import { parsePath } from './shapes';

test('reduces path data to absolute moves, lines, cubics and closes', () => {
  expect(parsePath('m1 1h2v3Q6 7 9 4z')).toEqual([
    ['M', 1, 1],
    ['L', 3, 1],
    ['L', 3, 4],
    ['C', 5, 6, 7, 6, 9, 4],
    ['Z'],
  ]);
});

test('measures digits as tabular', () => {
  expect(measureText('111', 20)).toBe(measureText('808', 20));
});

test.each([
  ['東京', 20],
  ['🚗', 13],
])('measures %s as wide characters', (text, expectedWidth) => {
  expect(measureText(text, 10)).toBe(expectedWidth);
});

test('shrinks only text that does not fit', () => {
  expect([fitFontSize('東京', 10, 30), fitFontSize('東京', 10, 10)]).toEqual([10, 5]);
});
