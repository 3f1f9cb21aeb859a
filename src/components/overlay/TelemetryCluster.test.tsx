import { act, render, screen } from '@testing-library/react-native';
import { atom, Provider } from 'jotai';
import { Profiler } from 'react';
import { buildTrack } from '../../../test/builders/buildTelemetry';
import { createTestStore } from '../../../test/support/testServices';
import { settingsAtom } from '../../storage/preferences/settings';
import { TelemetryCluster } from './TelemetryCluster';

const track = buildTrack(2_000, (timeMs) => ({ speedKph: timeMs < 1_000 ? 30 : 42, steeringDeg: -24 }));

async function renderCluster() {
  const { store } = createTestStore();
  store.set(settingsAtom, { distanceUnit: 'kilometer' });
  const eventTimeAtom = atom(0);
  const handleRender = jest.fn();
  await render(
    <Provider store={store}>
      <Profiler id="cluster" onRender={handleRender}>
        <TelemetryCluster variant="full" track={track} eventTimeAtom={eventTimeAtom} />
      </Profiler>
    </Provider>,
  );
  handleRender.mockClear();
  return { handleRender, seek: (eventTimeMs: number) => act(() => store.set(eventTimeAtom, eventTimeMs)) };
}

test('states the values at the event time', async () => {
  const { seek } = await renderCluster();

  await seek(1_000);

  expect(screen.getByLabelText('Speed 42 km/h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Steering 24° left')).toBeOnTheScreen();
});

test('states that a value is unknown in a gap', async () => {
  const { seek } = await renderCluster();

  await seek(5_000);

  expect(screen.getByLabelText('Speed unknown')).toBeOnTheScreen();
});

test('does not render while no value changes', async () => {
  const { seek, handleRender } = await renderCluster();

  await seek(500);

  expect(handleRender).not.toHaveBeenCalled();
});
