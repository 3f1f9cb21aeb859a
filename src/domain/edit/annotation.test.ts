import { buildTimeline } from '../../../test/builders/buildTimeline';
import { resolveAnnotations, type Annotation } from './annotation';

const TIMELINE = buildTimeline({ segmentDurationsMs: [60_000, 20_000] });

function buildAnnotation(overrides: Partial<Annotation>): Annotation {
  const segment = { sourceEventId: 'source-event', segmentTimestamp: '2026-11-15T09:00:00' };
  return {
    id: 'a',
    name: 'Near miss',
    color: '#FFD84D',
    ...segment,
    startMs: 5000,
    endMs: 8000,
    updatedAt: 1,
    deleted: false,
    ...overrides,
  };
}

test('converts to event time and orders by start', () => {
  const annotations = [
    buildAnnotation({ id: 'late', segmentTimestamp: '2026-11-15T09:01:00' }),
    buildAnnotation({ id: 'early' }),
  ];

  expect(resolveAnnotations(TIMELINE, annotations)).toEqual([
    { id: 'early', name: 'Near miss', color: '#FFD84D', startMs: 5000, endMs: 8000 },
    { id: 'late', name: 'Near miss', color: '#FFD84D', startMs: 65_000, endMs: 68_000 },
  ]);
});

test('ends with the event if the later footage was split off', () => {
  expect(resolveAnnotations(TIMELINE, [buildAnnotation({ endMs: 95_000 })])[0].endMs).toBe(80_000);
});

test.each([{ deleted: true }, { sourceEventId: 'other' }, { segmentTimestamp: '2026-11-15T09:05:00' }])(
  'leaves out %o',
  (overrides) => {
    expect(resolveAnnotations(TIMELINE, [buildAnnotation(overrides)])).toEqual([]);
  },
);
