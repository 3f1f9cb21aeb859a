import { writeDrive } from '../../../test/builders/writeDrive';
import { importDrive } from '../../../test/support/importDrive';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createTestStore } from '../../../test/support/testServices';
import { DEFAULT_RECAP_VIEW } from '../../domain/recap/recapClip';
import { collectRecapPartsAtom } from './recapExport';

const EVENTS = [
  {
    startLocalTime: '2026-11-15T10:00:00',
    cameras: ['front', 'back'],
    eventJson: { camera: '7', reason: 'sentry_aware_accel_0.5' },
  },
  { startLocalTime: '2026-11-15T09:00:00', cameras: ['front'], eventJson: null },
];

async function collectLabels(view, signal = new AbortController().signal) {
  const { store } = createTestStore();
  const summaries = await importDrive(store, writeDrive(createTemporaryDirectory(), EVENTS));
  const eventIds = summaries.map(({ id }) => id);
  const parts = await store.set(collectRecapPartsAtom, eventIds, view, { signal, onProgress: jest.fn() });
  return parts.map(({ project }) => project.overlays.find((item) => item.type === 'handle').text);
}

test('labels each part with its camera and reason', async () => {
  expect(await collectLabels(DEFAULT_RECAP_VIEW)).toEqual(['Back · Impact', 'Front']);
});

test('leaves out an event without the held camera', async () => {
  expect(await collectLabels({ camera: 'back', windowMs: 5_000 })).toEqual(['Back · Impact']);
});

test('opens no event after an abort', async () => {
  expect(await collectLabels(DEFAULT_RECAP_VIEW, AbortSignal.abort())).toEqual([]);
});
