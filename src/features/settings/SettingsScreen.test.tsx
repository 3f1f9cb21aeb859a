import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { createFaultyBilling } from '../../../test/fakeBilling';
import { pressButton, pressControl } from '../../../test/support/pressControl';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import { settingsAtom } from '../../storage/preferences/settings';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings(overrides = {}) {
  const { store } = createTestStore(overrides);
  return { store, ...(await renderScreen(SettingsScreen, store)) };
}

test('says that sync and vehicle data are not available in a build without a backend', async () => {
  await renderSettings();

  expect(screen.getByRole('button', { name: 'Cloud sync, Not available' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Vehicle data, Not available' })).toBeOnTheScreen();
});

test.each([
  [/^Get Pro/, 'Pro'],
  [/^Hubs/, 'HubSettings'],
  [/^Storage/, 'StorageSettings'],
  [/^About and privacy/, 'About'],
])('%s opens %s', async (name, routeName) => {
  const { navigationActions } = await renderSettings();

  await pressButton(name);

  expect(navigationActions).toMatchObject([{ payload: { name: routeName } }]);
});

test('stores the units and mirroring', async () => {
  const { store } = await renderSettings();

  await pressControl('radio', 'mph');
  await pressControl('switch', 'Mirror rear cameras');
  await pressButton(/^Temperature and clock/);
  await pressControl('radio', '24-hour');

  expect(store.get(settingsAtom)).toMatchObject({
    distanceUnit: 'mile',
    temperatureUnit: null,
    hourCycle: '24',
    areRearCamerasMirrored: true,
  });
});

test('adds each handle once, including one that is still in the field when the sheet closes', async () => {
  const { store } = await renderSettings();
  await pressButton(/^Default handles/);

  for (const text of ['@first', ' @first ']) {
    await userEvent.paste(screen.getByLabelText('New handle'), text);
    await pressButton('Add');
  }
  await userEvent.paste(screen.getByLabelText('New handle'), '@second');
  await pressButton('Close Default handles');

  expect(store.get(settingsAtom).defaultHandles).toEqual(['@first', '@second']);
});

test('keeps the typed version and says so when it cannot be saved', async () => {
  const setString = () => {
    throw new Error('simulated write failure');
  };
  await renderSettings({ keyValueStore: { ...createMemoryKeyValueStore(), setString } });
  await pressButton(/^Assist version/);
  await userEvent.paste(screen.getByLabelText('Software version'), 'v14');

  await pressButton('Done');

  expect(await screen.findAllByText(/Couldn't save/)).not.toHaveLength(0);
  expect(screen.getByDisplayValue('v14')).toBeOnTheScreen();
});

test('offers 4K only where the encoder supports it', async () => {
  const { store } = await renderSettings({ videoExporter: { isEncoderSupported: async () => false } });
  await pressButton(/^Export quality/);

  await pressControl('radio', '720p');
  await pressControl('radio', '4K');

  expect(store.get(settingsAtom).exportResolution).toBe('720p');
});

test('restores Pro', async () => {
  await renderSettings({ billing: createFaultyBilling('purchase') });

  await pressButton('Restore purchase');

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});
