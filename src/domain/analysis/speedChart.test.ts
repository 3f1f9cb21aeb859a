import { computeSpeedAxis } from './speedChart';

const METRIC = { distanceUnit: 'kilometer', temperatureUnit: 'celsius', hourCycle: '24' } as const;

test.each([
  [0, [20, 10, 0]],
  [60, [60, 30, 0]],
  [61, [80, 40, 0]],
])('a top speed of %i km/h has the labels %j', (topSpeedKph, labels) => {
  expect(computeSpeedAxis(topSpeedKph, METRIC).labels).toEqual(labels);
});

test('the labels are round in the display unit', () => {
  expect(computeSpeedAxis(100, { ...METRIC, distanceUnit: 'mile' })).toEqual({
    maxSpeedKph: expect.closeTo(128.75),
    labels: [80, 40, 0],
  });
});
