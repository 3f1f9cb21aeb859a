import { formatByteSize, formatDistance, formatSpeedValue, formatTemperature } from './formatMeasurement';

test('converts a speed to miles per hour', () => {
  expect(formatSpeedValue(100, { distanceUnit: 'mile' })).toBe('62');
});

test.each([
  [0.44, '0.4 km'],
  [18_402.4, '18,402 km'],
])('formats %d km as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm, { distanceUnit: 'kilometer' })).toBe(expectedText);
});

test('converts a temperature to Fahrenheit', () => {
  expect(formatTemperature(20, { temperatureUnit: 'fahrenheit' })).toBe('68°F');
});

test.each([
  [0, '0 KB'],
  [999_500, '1.0 MB'],
  [48_200_000, '48 MB'],
  [999_600_000, '1.0 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatByteSize(sizeBytes)).toBe(expectedText);
});
