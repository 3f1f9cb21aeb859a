import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { createTestVehicleData, signInToVehicleData } from '../../../test/fakeVehicleData';
import { createTestStore } from '../../../test/support/testServices';
import { useEventVehicleData } from './useEventVehicleData';

const EVENT = { timeline: buildTimeline() };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderSignedInHook(errorCode) {
  const vehicleData = createTestVehicleData();
  const { store } = createTestStore({ vehicleData });
  await signInToVehicleData(store);
  vehicleData.failRequests(errorCode);
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const hook = await renderHook(() => useEventVehicleData(EVENT), { wrapper });
  await advanceTime(0);
  return { ...hook, store, vehicleData };
}

test('retries after a timeout and then has the snapshots', async () => {
  const { result, vehicleData } = await renderSignedInHook('unreachable');
  expect(result.current).toEqual({ status: 'retrying', snapshots: [] });

  vehicleData.stopFailingRequests();
  await advanceTime(2_000);

  expect([result.current.status, result.current.snapshots.length]).toEqual(['ready', 8]);
});

test('stops retrying when it unmounts', async () => {
  const { unmount, vehicleData } = await renderSignedInHook('unreachable');

  await unmount();
  await advanceTime(60_000);

  expect(vehicleData.listSnapshots).toHaveBeenCalledTimes(1);
});

test('after a 401 it waits for the next sign-in', async () => {
  const { result, store, vehicleData } = await renderSignedInHook('sign_in_required');
  vehicleData.stopFailingRequests();
  await advanceTime(60_000);
  expect(result.current.status).toBe('expired');

  await act(() => signInToVehicleData(store));
  await advanceTime(0);

  expect(result.current.status).toBe('ready');
});
