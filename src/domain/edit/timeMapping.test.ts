import * as fc from 'fast-check';
import {
  createTimeMapping,
  findSpanAtEventTime,
  mapEventToOutputTimeMs,
  mapOutputToEventTimeMs,
} from './timeMapping';

const MINUTE = { startMs: 0, endMs: 60_000 };
const HYPERLAPSE = { startMs: 10_000, endMs: 40_000, speed: 8 };

test('shortens the output by 26.25 s for 30 s at 8x', () => {
  expect(createTimeMapping(MINUTE, [HYPERLAPSE]).outputDurationMs).toBe(33_750);
});

test('lengthens the output by 6 s for 2 s at 0.25x', () => {
  const mapping = createTimeMapping(MINUTE, [{ startMs: 1000, endMs: 3000, speed: 0.25 }]);

  expect(mapping.outputDurationMs).toBe(66_000);
});

test.each([
  [0, 0],
  [10_000, 10_000],
  [11_000, 18_000],
  [13_750, 40_000],
  [33_750, 60_000],
])('maps output time %i to event time %i and back', (outputTimeMs, eventTimeMs) => {
  const mapping = createTimeMapping(MINUTE, [HYPERLAPSE]);

  expect(mapOutputToEventTimeMs(mapping, outputTimeMs)).toBe(eventTimeMs);
  expect(mapEventToOutputTimeMs(mapping, eventTimeMs)).toBe(outputTimeMs);
});

test('applies a speed from the start of its range up to, but not at, its end', () => {
  const mapping = createTimeMapping(MINUTE, [HYPERLAPSE]);

  const speeds = [9999, 10_000, 39_999, 40_000].map((timeMs) => findSpanAtEventTime(mapping, timeMs).speed);

  expect(speeds).toEqual([1, 8, 8, 1]);
});

test('clips a speed range to the trim range', () => {
  const mapping = createTimeMapping({ startMs: 20_000, endMs: 28_000 }, [HYPERLAPSE]);

  expect(mapping.spans).toEqual([{ startMs: 20_000, endMs: 28_000, speed: 8, outputStartMs: 0 }]);
});

test('clamps times outside the trim range', () => {
  const mapping = createTimeMapping({ startMs: 5000, endMs: 8000 }, []);

  expect([-1, 9000].map((timeMs) => mapOutputToEventTimeMs(mapping, timeMs))).toEqual([5000, 8000]);
  expect([0, 9000].map((timeMs) => mapEventToOutputTimeMs(mapping, timeMs))).toEqual([0, 3000]);
});

test('applies the earlier of two overlapping ranges', () => {
  const mapping = createTimeMapping(MINUTE, [{ startMs: 30_000, endMs: 50_000, speed: 2 }, HYPERLAPSE]);

  expect(mapping.outputDurationMs).toBe(28_750);
});

test('maps an empty trim range to an empty output', () => {
  const mapping = createTimeMapping({ startMs: 5000, endMs: 5000 }, []);

  expect([mapping.outputDurationMs, mapOutputToEventTimeMs(mapping, 0)]).toEqual([0, 5000]);
});

test.each([0.24, 32.1, NaN])('rejects the speed %d', (speed) => {
  expect(() => createTimeMapping(MINUTE, [{ ...HYPERLAPSE, speed }])).toThrow(RangeError);
});

describe('for any trim range and speed ranges', () => {
  const OPTIONS = { seed: 4, numRuns: 500 };
  const rangeArbitrary = fc
    .tuple(fc.nat(600_000), fc.integer({ min: 1, max: 300_000 }))
    .map(([startMs, durationMs]) => ({ startMs, endMs: startMs + durationMs }));
  const speedRangeArbitrary = fc
    .tuple(rangeArbitrary, fc.constantFrom(0.25, 0.5, 2, 3, 8, 32))
    .map(([range, speed]) => ({ ...range, speed }));
  const mappingArbitrary = fc
    .tuple(rangeArbitrary, fc.array(speedRangeArbitrary, { maxLength: 8 }))
    .map(([trimRange, speedRanges]) => ({ trimRange, mapping: createTimeMapping(trimRange, speedRanges) }));
  const fractionArbitrary = fc.nat(1000).map((value) => value / 1000);

  test('the output starts and ends at the ends of the trim range', () => {
    const property = fc.property(mappingArbitrary, ({ trimRange, mapping }) => {
      expect(mapOutputToEventTimeMs(mapping, 0)).toBe(trimRange.startMs);
      expect(mapOutputToEventTimeMs(mapping, mapping.outputDurationMs)).toBeCloseTo(trimRange.endMs, 5);
    });
    fc.assert(property, OPTIONS);
  });

  test('the two directions are inverses', () => {
    const property = fc.property(mappingArbitrary, fractionArbitrary, ({ mapping }, fraction) => {
      const outputTimeMs = mapping.outputDurationMs * fraction;
      const eventTimeMs = mapOutputToEventTimeMs(mapping, outputTimeMs);
      expect(mapEventToOutputTimeMs(mapping, eventTimeMs)).toBeCloseTo(outputTimeMs, 5);
    });
    fc.assert(property, OPTIONS);
  });

  test('event time advances at 0.25x to 32x, without a jump', () => {
    const fractionsArbitrary = fc.tuple(fractionArbitrary, fractionArbitrary);
    const property = fc.property(mappingArbitrary, fractionsArbitrary, ({ mapping }, fractions) => {
      const earlierMs = mapping.outputDurationMs * Math.min(...fractions);
      const laterMs = mapping.outputDurationMs * Math.max(...fractions);
      const elapsedMs = mapOutputToEventTimeMs(mapping, laterMs) - mapOutputToEventTimeMs(mapping, earlierMs);
      expect(elapsedMs).toBeGreaterThanOrEqual((laterMs - earlierMs) * 0.25 - 1e-5);
      expect(elapsedMs).toBeLessThanOrEqual((laterMs - earlierMs) * 32 + 1e-5);
    });
    fc.assert(property, OPTIONS);
  });
});
