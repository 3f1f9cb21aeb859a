import { fireEvent, screen } from '@testing-library/react-native';
import { createExportFixture, QUALITY, waitForJob } from '../../../test/support/exportFixture';
import { renderScreen } from '../../../test/support/renderScreen';
import { startExportAtom } from '../../storage/export/exportActions';
import { setReviewStateAtom } from '../../storage/library/reviewState';
import { DeleteReviewedButton } from './DeleteReviewedButton';

test.each([
  ['paused', 'An export still needs this footage. Let it finish or cancel it first.'],
  ['done', 'Delete 1 reviewed event?'],
])('with a %s export of the event, it says "%s"', async (status, expectedText) => {
  const { store, backgroundTask, videoExporter, request, eventId } = await createExportFixture();
  videoExporter.beforeRender = () => status === 'paused' && backgroundTask.stopTask('expired');
  await waitForJob(store, await store.set(startExportAtom, request, QUALITY));
  store.set(setReviewStateAtom, [eventId], { isReviewed: true });
  await renderScreen(DeleteReviewedButton, store);

  await fireEvent.press(screen.getByRole('button', { name: 'Delete reviewed' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
