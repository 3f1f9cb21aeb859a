import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import storedSettings from '../../../test/fixtures/storedFormats/settings.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { createAppStore } from '../appStore';
import { displayFormatAtom, settingsAtom } from './settings';

test('opens settings stored in version 1', () => {
  const { store } = createTestStore({ keyValueStore: createMemoryKeyValueStore(storedSettings) });

  expect(store.get(settingsAtom)).toEqual({
    distanceUnit: 'mile',
    temperatureUnit: null,
    hourCycle: '24',
    areRearCamerasMirrored: true,
    assistVersion: 'v13.2',
    defaultHandles: ['@owner'],
    exportResolution: '720p',
    exportFrameRate: 60,
  });
});

test('keeps a change after a relaunch', () => {
  const { store, services } = createTestStore();

  store.set(settingsAtom, { assistVersion: 'v14' });

  expect(createAppStore(services).get(settingsAtom).assistVersion).toBe('v14');
});

test("follows the phone's region for each unit that is not overridden", () => {
  const { store } = createTestStore();

  store.set(settingsAtom, { distanceUnit: 'mile' });

  expect(store.get(displayFormatAtom)).toEqual({
    distanceUnit: 'mile',
    temperatureUnit: 'celsius',
    hourCycle: '12',
  });
});

test('uses the defaults when the stored settings are corrupt', () => {
  const { store } = createTestStore({
    keyValueStore: createMemoryKeyValueStore({ settings: '{"version":1' }),
  });

  expect(store.get(settingsAtom).exportResolution).toBe('1080p');
});
