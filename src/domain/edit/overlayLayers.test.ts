import { buildEventData, composeReferenceFrame, listFrameTexts } from '../../../test/builders/buildEventData';
import { buildTrack } from '../../../test/builders/buildTelemetry';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import type { PathCommand } from '../overlay/drawCommand';
import { createFrameComposer } from './composeFrame';
import { createDefaultProject, createOverlayItem, createStyle } from './createProject';
import { setLayout, setOverlayContent } from './editStyle';
import { LAYOUT, REFERENCE_FRAME_SIZES } from './layout';
import { OVERLAY_TYPES } from './overlayItem';

const START_EPOCH_MS = Date.parse('2026-11-15T09:00:00Z');

const timeline = buildTimeline();
const track = buildTrack(20_000, (timeMs) => ({
  speedKph: 87,
  lat: 37.8 + timeMs * 2e-7,
  steeringDeg: timeMs / 100,
}));
const snapshot = {
  epochMs: START_EPOCH_MS,
  batteryPct: 72,
  rangeKm: 344,
  powerKw: -46,
  tempC: 20,
  odometerKm: 29_615,
  assistVersion: '13.2',
};
const annotations = [{ id: 'note', name: 'Near miss', color: '#FF6259', startMs: 5_000, endMs: 8_000 }];
const eventData = buildEventData({ timeline, track, snapshots: [snapshot], annotations });

const items = OVERLAY_TYPES.map((type) =>
  createOverlayItem(type, 'landscape', type === 'handle' ? { text: '@owner' } : {}),
);
const project = { ...createDefaultProject(timeline), ...createStyle(LAYOUT.single, 'landscape', items) };

test('draws every overlay type', () => {
  const { layers } = composeReferenceFrame(project, eventData, 6_000);

  const drawnIds = layers.filter(({ commands }) => commands.length > 0).map(({ overlayId }) => overlayId);
  expect(new Set(drawnIds)).toEqual(new Set(OVERLAY_TYPES));
});

test.each([
  ['speed', ['87', 'km/h']],
  ['steering', ['60° R']],
  ['timestamp', ['09:00:06', 'Nov 15, 2026 · Oakland']],
  ['versionBadge', ['v13.2']],
  ['minimap', ['N', 'Grand Ave']],
  ['infotainment', ['Estimated path', '87', 'km/h', 'Manual', '−46', 'kW', '72% · 344 km']],
  ['watermark', ['Dashcam Video Viewer']],
])('%s shows %j', (type, expectedTexts) => {
  expect(listFrameTexts(composeReferenceFrame(project, eventData, 6_000), `overlay-${type}`)).toEqual(
    expectedTexts,
  );
});

test('shows a dash in a gap of the telemetry', () => {
  expect(listFrameTexts(composeReferenceFrame(project, eventData, 30_000), 'overlay-speed')).toEqual([
    '—',
    'km/h',
  ]);
});

test('leaves out the telemetry widgets of an event without telemetry', () => {
  const { layers } = composeReferenceFrame(project, buildEventData());

  expect(layers.map(({ overlayId }) => overlayId)).toEqual([
    'timestamp',
    'handle',
    'vehicleData',
    'watermark',
  ]);
});

test.each([
  [4_999, []],
  [5_000, ['Near miss']],
  [7_999, ['Near miss']],
  [8_000, []],
])('an annotation from 5 s to 8 s draws at %i ms: %j', (eventTimeMs, expectedTexts) => {
  expect(
    listFrameTexts(composeReferenceFrame(project, eventData, eventTimeMs), 'overlay-annotation'),
  ).toEqual(expectedTexts);
});

test('draws only the chosen vehicle-data fields', () => {
  const editedProject = setOverlayContent(project, 'vehicleData', { fields: ['odometer', 'battery'] });

  const frame = composeReferenceFrame(editedProject, eventData);

  expect(listFrameTexts(frame, 'overlay-vehicleData')).toEqual(['72%', 'Battery', '29,615 km', 'Odometer']);
});

test('shows a dash for vehicle data that is more than 10 minutes away', () => {
  const snapshots = [{ ...snapshot, epochMs: START_EPOCH_MS - 600_001 }];

  const frame = composeReferenceFrame(setOverlayContent(project, 'vehicleData', { fields: ['battery'] }), {
    ...eventData,
    snapshots,
  });

  expect(listFrameTexts(frame, 'overlay-vehicleData')).toEqual(['—', 'Battery']);
});

test('takes the version from the settings where vehicle data has none', () => {
  const settings = { ...eventData.settings, assistVersion: '12.6' };

  const frame = composeReferenceFrame(project, { ...eventData, snapshots: [], settings });

  expect(listFrameTexts(frame, 'overlay-versionBadge')).toEqual(['v12.6']);
});

test.each([LAYOUT.single, LAYOUT.interior])(
  'with speed and location hidden, layout %i does not depend on them',
  (layoutId) => {
    const hiddenProject = { ...setLayout(project, layoutId), isSpeedAndLocationHidden: true };
    const otherEventData = {
      ...eventData,
      track: track.map((sample) => ({
        ...sample,
        speedKph: 12,
        lat: 37.7,
        lon: -122.3 + sample.eventTimeMs * 1e-7,
        headingDeg: 90,
      })),
      location: { city: 'Berkeley', street: 'Ashby Ave', lat: 37.7, lon: -122.3 },
    };

    expect(composeReferenceFrame(hiddenProject, otherEventData, 6_000)).toEqual(
      composeReferenceFrame(hiddenProject, eventData, 6_000),
    );
  },
);

test('draws the watermark above the items that follow it', () => {
  expect(composeReferenceFrame(project, eventData).layers.at(-1)?.overlayId).toBe('watermark');
});

test('gives the cluster one background of the size in the design', () => {
  const { layers } = composeReferenceFrame(project, eventData);

  expect(layers.filter(({ id }) => /(gear|speed|assist)-background/.test(id))).toMatchObject([
    { bounds: { x: 658, y: 32, width: 604, height: 109 } },
  ]);
});

test('returns new commands only for the layers that changed', () => {
  const { composeFrame } = createFrameComposer(eventData, REFERENCE_FRAME_SIZES.landscape);

  const earlierFrame = composeFrame(project, 6_000);
  const laterFrame = composeFrame(project, 6_100);

  const changedLayers = laterFrame.layers.filter(
    ({ commands }, index) => commands !== earlierFrame.layers[index]!.commands,
  );
  expect(laterFrame.sources).toBe(earlierFrame.sources);
  expect(changedLayers.map(({ id }) => id)).toEqual([
    'overlay-steering-content',
    'overlay-minimap-content',
    'overlay-infotainment-path',
    'overlay-infotainment-route',
  ]);
});

test('composes the same frame whatever it composed before', () => {
  const { composeFrame } = createFrameComposer(eventData, REFERENCE_FRAME_SIZES.landscape);

  for (const eventTimeMs of [15_000, 30_000, 0, 6_010]) composeFrame(project, eventTimeMs);

  expect(composeFrame(project, 6_050)).toEqual(composeReferenceFrame(project, eventData, 6_050));
});

test('turns the steering wheel of the interior by the recorded angle', () => {
  const { layers } = composeReferenceFrame(setLayout(project, LAYOUT.interior), eventData, 9_000);

  const [spokes] = layers.find(({ id }) => id === 'interior-wheel')!.commands;
  expect(spokes).toMatchObject({ matrix: [0, 1, -1, 0, 272, 272] });
});

test.each(['overlay-minimap-content', 'overlay-infotainment-route'])(
  'the marker of %s moves north inside its layer',
  (layerId) => {
    const [start, end] = [0, 19_975].map((eventTimeMs) => {
      const { bounds, commands } = composeReferenceFrame(project, eventData, eventTimeMs).layers.find(
        ({ id }) => id === layerId,
      )!;
      const { matrix } = commands.at(-1) as PathCommand;
      return { x: matrix[4] / bounds.width, y: matrix[5] / bounds.height };
    });

    expect([start, end]).toEqual([
      { x: expect.closeTo(0.5, 1), y: expect.closeTo(0.85, 1) },
      { x: expect.closeTo(0.5, 1), y: expect.closeTo(0.15, 1) },
    ]);
  },
);
