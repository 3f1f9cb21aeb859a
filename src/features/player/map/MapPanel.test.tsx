import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createMemoryKeyValueStore } from '../../../../dev/node/memoryKeyValueStore';
import type { TelemetryScript } from '../../../../test/builders/buildClip';
import type { EventOptions } from '../../../../test/builders/writeDrive';
import { createFakeDevice } from '../../../../test/fakeDevice';
import storedPreferences from '../../../../test/fixtures/storedFormats/mapPreferences.v1.json';
import { renderStudyPanel } from '../../../../test/support/renderStudyPanel';
import type { SatelliteMapProps } from '../../../services/satelliteMap';
import { createAppStore } from '../../../storage/appStore';
import { mapPreferencesAtom } from '../../../storage/preferences/mapPreferences';
import { MapPanel } from './MapPanel';

/** Drives north, without a position from 6 s to 8 s. */
const telemetry: TelemetryScript = (timeMs) =>
  timeMs > 6000 && timeMs < 8000
    ? { lat: null, lon: null }
    : { lat: 50 + timeMs * 1e-7, lon: 8, headingDeg: 2 };

async function renderWithSatelliteMap(options: EventOptions, keyValueStore = createMemoryKeyValueStore()) {
  const satelliteMap = jest.fn((props: SatelliteMapProps) => <View testID="satellite" {...props} />);
  const device = createFakeDevice();
  const result = await renderStudyPanel(MapPanel, options, { satelliteMap, device, keyValueStore });
  return { ...result, satelliteMap, device, getMapProps: () => satelliteMap.mock.lastCall![0] };
}

test('hands the satellite map the route, the trail and the heading', async () => {
  const { setEventTime, getMapProps } = await renderWithSatelliteMap({ telemetry });
  await setEventTime(3000);

  expect(getMapProps()).toMatchObject({
    routeLines: [
      [{ lat: 50 }, { lat: 50.0006 }],
      [{ lat: 50.0008 }, { lat: 50.00099 }],
    ],
    trailLines: [[{ lat: 50 }, { lat: 50.0003 }]],
    position: { lat: 50.0003, lon: 8, headingDeg: 2 },
  });
});

test('shows no car inside a gap', async () => {
  const { setEventTime, getMapProps } = await renderWithSatelliteMap({ telemetry });
  await setEventTime(7000);

  expect(getMapProps().position).toBeNull();
  expect(screen.getByText('0.1 km · no position here')).toBeOnTheScreen();
});

test('a tap on the satellite map seeks to the nearest point of the route', async () => {
  const { playback, getMapProps } = await renderWithSatelliteMap({ telemetry });
  getMapProps().onPressCoordinate({ lat: 50.0004, lon: 8.0001 });

  expect(playback.seek).toHaveBeenCalledWith(4000);
});

test('updates the satellite map five times a second', async () => {
  const { setEventTime, satelliteMap } = await renderWithSatelliteMap({ telemetry });
  satelliteMap.mockClear();
  for (let eventTimeMs = 25; eventTimeMs <= 1000; eventTimeMs += 25) await setEventTime(eventTimeMs);

  expect(satelliteMap).toHaveBeenCalledTimes(5);
});

test('draws the plain route while offline, and returns to imagery afterwards', async () => {
  const { device } = await renderWithSatelliteMap({ telemetry });

  await act(() => device.setConnected(false));
  expect(screen.queryByTestId('satellite')).toBeNull();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await act(() => device.setConnected(true));
  expect(screen.getByTestId('satellite')).toBeOnTheScreen();
});

test('remembers that imagery is turned off', async () => {
  const { services } = await renderWithSatelliteMap({ telemetry });
  await fireEvent.press(screen.getByRole('button', { name: 'Hide satellite imagery' }));

  expect(screen.queryByTestId('satellite')).toBeNull();
  expect(createAppStore(services).get(mapPreferencesAtom)).toEqual({ isImageryShown: false });
});

test('never mounts the satellite map if preferences stored in version 1 turn imagery off', async () => {
  const { satelliteMap } = await renderWithSatelliteMap(
    { telemetry },
    createMemoryKeyValueStore(storedPreferences),
  );

  expect(satelliteMap).not.toHaveBeenCalled();
  expect(screen.getByTestId('map-route')).toBeOnTheScreen();
});

test('shows the event.json position of a parked car without a heading', async () => {
  const { getMapProps } = await renderWithSatelliteMap({ kind: 'sentry' });

  expect(getMapProps()).toMatchObject({
    routeLines: [],
    position: { lat: 37.8, lon: -122.27, headingDeg: null },
  });
});

test('says so if the event has no position at all', async () => {
  await renderWithSatelliteMap({ eventJson: null });

  expect(screen.getByText('No location in this clip')).toBeOnTheScreen();
});

test('a new frame renders only the trail layer of the plain map', async () => {
  const { setEventTime } = await renderStudyPanel(MapPanel, { telemetry }, { satelliteMap: null });
  await setEventTime(3100);
  const renderedElements = await setEventTime(3900);
  const trailLayer = screen.getByTestId('map-trail').parent!.parent!;

  expect(renderedElements).toContain(screen.getByTestId('map-car'));
  expect(renderedElements).toEqual([trailLayer, ...trailLayer.queryAll(() => true)]);
});
