import '@shopify/flash-list/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildEventSummary } from '../../../test/builders/buildEventSummary';
import { buildLargeLibrary } from '../../../test/builders/buildLargeLibrary';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import { summaryRecords } from '../../storage/library/eventSummaries';
import { LibraryScreen } from './LibraryScreen';

const SUMMARY = buildEventSummary({
  id: 'first',
  kind: 'sentry',
  city: 'Oakland',
  reason: 'sentry_aware_accel_0.5',
  triggerCamera: 'back',
});

async function renderLibrary(summaries) {
  const { store, services } = createTestStore({ photoLibrary: { getPermission: async () => 'granted' } });
  store.set(summaryRecords.saveRecordsAtom, summaries);
  return { services, ...(await renderScreen(LibraryScreen, store)) };
}

test('an empty library offers the four sources', async () => {
  await renderLibrary([]);

  expect(screen.getAllByRole('button', { name: /^(USB drive|Hub|Cloud drive|Photos)\./ })).toHaveLength(4);
});

test('a card names its event for screen readers and opens the player', async () => {
  const { navigationActions } = await renderLibrary([SUMMARY]);

  await fireEvent.press(screen.getByRole('button', { name: /Oakland, Impact, Back, 1:00, Not reviewed$/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Player', params: { eventId: 'first' } } }]);
});

test('mounts only the cards near the top of 10,000 events', async () => {
  await renderLibrary(buildLargeLibrary(10_000));

  expect(screen.getByRole('tab', { name: 'Sentry, 10,000 events' })).toBeSelected();
  expect(screen.getAllByTestId('event-card').length).toBeLessThan(60);
});

test('the filter sheet narrows the list, and a chip removes the filter', async () => {
  await renderLibrary([SUMMARY]);

  await fireEvent.press(screen.getByRole('button', { name: 'Filter and sort' }));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Left' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Show 0 events' }));
  expect(await screen.findByText('No matching events')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Remove filter: Left' }));
  expect(screen.getByTestId('event-card')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the selection', async () => {
  const { services } = await renderLibrary([SUMMARY]);
  await fireEvent(screen.getByTestId('event-card'), 'longPress');
  services.keyValueStore.setString = () => {
    throw new Error('keyValueStore is read-only');
  };

  await fireEvent.press(screen.getByRole('button', { name: 'Star' }));

  expect(await screen.findByText("Couldn't save that change. Try again.")).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('the back button ends the selection', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLibrary([SUMMARY]);
  await fireEvent.press(screen.getByRole('button', { name: 'Select events' }));

  await act(() => addEventListener.mock.lastCall[1]());

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
