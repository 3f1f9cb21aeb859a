import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { writeDrive } from '../../../test/builders/writeDrive';
import { importDrive } from '../../../test/support/importDrive';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createTestStore } from '../../../test/support/testServices';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { requireOpenedEventAtom } from '../../storage/library/openedEvent';
import { useEventTelemetry } from './useEventTelemetry';

test('keeps its track while a new timeline of the same event loads', async () => {
  const { store } = createTestStore();
  const directory = writeDrive(createTemporaryDirectory(), [{ cameras: ['front'], telemetry: () => ({}) }]);
  const [{ id }] = await importDrive(store, directory);
  const { timeline } = await store.set(requireOpenedEventAtom, id);
  const statuses: string[] = [];
  const { result, rerender } = await renderHook(
    (currentTimeline: EventTimeline) => {
      const telemetry = useEventTelemetry(currentTimeline);
      statuses.push(telemetry.status);
      return telemetry;
    },
    { initialProps: timeline, wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );
  await waitFor(() => expect(result.current.status).toBe('ready'));
  const firstTrack = result.current.track;
  statuses.length = 0;

  await rerender({ ...timeline });
  await waitFor(() => expect(result.current.track === firstTrack).toBe(false));

  expect([...new Set(statuses)]).toEqual(['ready']);
});
