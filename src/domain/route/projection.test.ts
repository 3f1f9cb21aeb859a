import { formatCompassPoint, formatCoordinate } from './formatPosition';
import { fitProjection } from './projection';
import { computeScaleBar } from './scaleBar';

const SIZE = { width: 300, height: 200 };
const matchPoint = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test('centers a route with north up and equal scales on both axes', () => {
  const corners = [
    { lat: 60, lon: 10 },
    { lat: 60.01, lon: 10.02 },
  ];

  expect(corners.map(fitProjection(corners, SIZE, 20).projectCoordinate)).toEqual([
    matchPoint(70, 180),
    matchPoint(230, 20),
  ]);
});

test('centers one position in an offset area, 100 m high', () => {
  const projection = fitProjection([{ lat: 1, lon: 2 }], { x: 10, y: 50, ...SIZE }, 0);

  expect(projection.projectCoordinate({ lat: 1, lon: 2 })).toEqual(matchPoint(160, 150));
  expect(projection.metersPerPixel).toBe(0.5);
});

test('converts both ways across the 180th meridian', () => {
  const ends = [
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ];
  const projection = fitProjection(ends, SIZE, 0);

  expect(ends.map(projection.projectCoordinate)).toEqual([matchPoint(0, 100), matchPoint(300, 100)]);
  expect(projection.unprojectPoint({ x: 300, y: 100 }).lon).toBeCloseTo(-179.99, 6);
});

test.each([
  ['kilometer', 0.5, '50 m', 100],
  ['kilometer', 4, '200 m', 50],
  ['kilometer', 10, '1 km', 100],
  ['mile', 2, '500 ft', 76.2],
  ['mile', 40, '2 mi', 80.47],
] as const)('the %s scale bar at %d m a pixel reads %s', (distanceUnit, metersPerPixel, label, width) => {
  const format = { distanceUnit, temperatureUnit: 'celsius', hourCycle: '24' } as const;

  expect(computeScaleBar(metersPerPixel, 100, format)).toEqual({ label, width: expect.closeTo(width) });
});

test('names the nearest compass point', () => {
  expect([0, 22, 23, 180, 350].map(formatCompassPoint)).toEqual(['N', 'N', 'NE', 'S', 'N']);
});

test('writes a coordinate with its hemispheres', () => {
  expect(formatCoordinate({ lat: -33.86785, lon: 151.2 })).toBe('33.8678° S, 151.2000° E');
});
