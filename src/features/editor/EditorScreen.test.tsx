import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { FOUR_CAMERAS, type EventOptions } from '../../../test/builders/writeDrive';
import { createFakeVideoPlayers } from '../../../test/fakeVideoPlayers';
import { createExportFixture } from '../../../test/support/exportFixture';
import { renderScreen } from '../../../test/support/renderScreen';
import { resolveMasks } from '../../domain/edit/projectTimes';
import { getProject } from '../../storage/edit/projects';
import { savedTemplatesAtom } from '../../storage/edit/templates';
import { settingsAtom } from '../../storage/preferences/settings';
import { entitlementAtom } from '../../storage/pro/entitlement';
import { loadEventTrackAtom } from '../../storage/telemetry/eventTelemetry';
import { EditorScreen } from './EditorScreen';

type EditorOptions = { isPro?: boolean; event?: EventOptions; defaultHandles?: string[] };

async function renderEditor({ isPro = false, event, defaultHandles = [] }: EditorOptions = {}) {
  const fixture = await createExportFixture({
    event: { cameras: FOUR_CAMERAS, segmentDurationsMs: [20_000], telemetry: () => ({}), ...event },
    overrides: { videoPlayers: createFakeVideoPlayers() },
  });
  const { store, timeline, eventId } = fixture;
  store.set(entitlementAtom, { source: isPro ? 'purchase' : 'none', verifiedAt: null });
  store.set(settingsAtom, { defaultHandles });
  await store.set(loadEventTrackAtom, timeline);
  const { navigationActions } = await renderScreen(EditorScreen, store, { eventId });
  await fireEvent(await screen.findByTestId('editor-stage'), 'layout', {
    nativeEvent: { layout: { width: 384, height: 216 } },
  });
  return { ...fixture, navigationActions, readProject: () => getProject(store.get, timeline) };
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

function pressSwitch(name: string) {
  return fireEvent.press(screen.getByRole('switch', { name }));
}

function runCanvasAction(name: string, actionName: string) {
  return fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function expectNavigation(navigationActions: unknown[], routeName: string) {
  expect(navigationActions).toMatchObject([{ payload: { name: routeName } }]);
}

async function addVehicleData() {
  await pressButton('Add overlay');
  await pressSwitch('Vehicle data');
  await pressButton('Close Overlays');
  await pressButton('Choose fields');
}

test('saves each edit, undo and redo', async () => {
  const { readProject } = await renderEditor();

  await pressButton('Switch to portrait');
  expect(readProject().orientation).toBe('portrait');
  await pressButton('Undo');
  expect(readProject().orientation).toBe('landscape');
  await pressButton('Redo');
  expect(readProject().orientation).toBe('portrait');
});

test('a screen reader can move an overlay', async () => {
  const { readProject } = await renderEditor();

  await runCanvasAction('Timestamp', 'Move down');

  expect(readProject().overlays.find(({ type }) => type === 'timestamp')?.y).toBeCloseTo(0.0796, 3);
});

test('one item of the cluster can be selected and removed', async () => {
  const { readProject } = await renderEditor();

  await runCanvasAction('Telemetry', 'activate');
  await runCanvasAction('G-force', 'activate');
  await pressButton('Remove overlay');

  expect(
    readProject()
      .overlays.map(({ type }) => type)
      .join(),
  ).toBe('gear,pedals,signals,speed,steering,assist,timestamp,annotation,watermark');
});

test('a drag of the opacity slider is one undo step', async () => {
  const { readProject } = await renderEditor({ defaultHandles: ['@owner'] });
  const readOpacity = () => readProject().overlays.find(({ text }) => text === '@owner')?.opacity;
  await runCanvasAction('Handle @owner', 'activate');

  for (const value of [80, 60]) await fireEvent(screen.getByLabelText('Opacity'), 'valueChange', value);
  await fireEvent(screen.getByLabelText('Opacity'), 'slidingComplete', 40);

  expect(readOpacity()).toBe(0.4);
  await pressButton('Undo');
  expect(readOpacity()).toBe(1);
});

test('without Pro, removing the watermark opens the Pro sheet', async () => {
  const { navigationActions } = await renderEditor();

  await runCanvasAction('Watermark', 'activate');
  await pressButton('Remove overlay');

  expectNavigation(navigationActions, 'Pro');
  expect(screen.getByTestId('layer-overlay-watermark-content')).toBeOnTheScreen();
});

test('the watermark leaves the preview when Pro is bought', async () => {
  const { store } = await renderEditor();

  await act(() => store.set(entitlementAtom, { source: 'purchase', verifiedAt: null }));

  expect(screen.queryByTestId('layer-overlay-watermark-content')).toBeNull();
});

test('without Pro, vehicle data is previewed and a field switch opens the Pro sheet', async () => {
  const { navigationActions, readProject } = await renderEditor();
  await addVehicleData();

  await pressSwitch('Odometer');

  expectNavigation(navigationActions, 'Pro');
  expect(
    screen.getByTestId('layer-overlay-vehicleData-content', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(readProject().overlays.at(-1)?.fields).toContain('odometer');
});

test('with Pro, a vehicle-data field is switched off separately', async () => {
  const { readProject } = await renderEditor({ isPro: true });
  await addVehicleData();

  await pressSwitch('Odometer');

  expect(readProject().overlays.at(-1)?.fields).toEqual([
    'battery',
    'range',
    'power',
    'temperature',
    'version',
  ]);
});

test('says that a clip has no telemetry, and disables its overlays', async () => {
  await renderEditor({ event: { telemetry: () => null } });

  await pressButton('Add overlay');

  expect(screen.getByText('No telemetry in this clip')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Speed' })).toBeDisabled();
});

test('a single video offers only the layouts with one camera', async () => {
  await renderEditor({ event: { cameras: ['front'] } });

  await pressButton('Layout');

  expect(screen.getByRole('radio', { name: 'Single' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Six grid' })).toBeNull();
});

test('shows the length that results from a speed range, and refuses one that would overlap', async () => {
  const { readProject } = await renderEditor();
  await pressButton('Hyperlapse');

  await pressButton('Add speed range');
  await fireEvent.press(screen.getByRole('radio', { name: '0.25×' }));
  await pressButton('Add speed range');

  expect(screen.getByLabelText('Final length 0:50')).toBeOnTheScreen();
  expect(screen.getByText(/Speed ranges can't overlap/)).toBeOnTheScreen();
  expect(readProject().speedRanges).toHaveLength(1);
});

test('a mask on a small camera is edited on its enlarged picture, which the project does not keep', async () => {
  const { readProject } = await renderEditor();
  const readMaskWidth = () =>
    StyleSheet.flatten(screen.getByRole('button', { name: 'Mask 1 on Back' }).props.style).width;
  await pressButton('Privacy');
  await pressButton('Add mask');
  await pressButton('Back');

  expect(readMaskWidth()).toBeGreaterThan(70);
  await pressButton('Show the whole layout');
  expect(readMaskWidth()).toBeLessThan(30);
  expect(readProject().layoutId).toBe(6);
});

test('a template keeps the masks of the project', async () => {
  const { readProject, timeline } = await renderEditor();
  await pressButton('Privacy');
  await pressButton('Add mask');
  await pressButton('Back');

  await pressButton('Templates');
  await fireEvent.press(await screen.findByRole('radio', { name: /^Social reel/ }));

  expect(readProject().orientation).toBe('portrait');
  expect(resolveMasks(readProject(), timeline)).toMatchObject([{ camera: 'back', startMs: 0 }]);
});

test('a template needs a name, and can be renamed and deleted', async () => {
  const { store } = await renderEditor();
  await pressButton('Templates');
  await pressButton('Save as template');
  await pressButton('Save');
  expect(screen.getByText('Enter the name first.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Name'), ' Mine ');
  await pressButton('Save');

  await fireEvent.press(await screen.findByRole('button', { name: 'Options for Mine' }));
  await pressButton('Rename');
  await fireEvent.changeText(await screen.findByDisplayValue('Mine'), 'Reel');
  await fireEvent(screen.getByDisplayValue('Reel'), 'submitEditing');
  expect(store.get(savedTemplatesAtom)).toMatchObject([{ name: 'Reel' }]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Options for Reel' }));
  await pressButton('Delete');
  await screen.findByText('Delete "Reel"?');
  await pressButton('Delete');
  expect(store.get(savedTemplatesAtom)).toEqual([]);
});

test('after a failed save, Export waits until the project is stored', async () => {
  const { services, navigationActions, readProject } = await renderEditor();
  const write = jest.spyOn(services.keyValueStore, 'setString').mockImplementation(() => {
    throw new Error('simulated write failure');
  });
  await pressButton('Privacy');
  await pressSwitch('Hide speed and location');

  await pressButton('Export');
  expect(screen.getByText("Your changes aren't saved")).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);

  write.mockRestore();
  await pressButton('Export');
  expectNavigation(navigationActions, 'Export');
  expect(readProject().isSpeedAndLocationHidden).toBe(true);
});
