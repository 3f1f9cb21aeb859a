import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/renderScreen';
import { createTestStore } from '../../../test/support/testServices';
import type { ImportJob } from '../../storage/import/importJob';
import { combineOutcomes } from '../../storage/import/importListedEvent';
import { ImportJobPanel } from './ImportJobPanel';

const RUNNING_JOB: ImportJob = {
  ...combineOutcomes([]),
  sourceKind: 'drive',
  mode: 'copy',
  status: 'running',
  errorCode: null,
  eventCount: 1,
  finishedEventCount: 0,
  totalBytes: 100,
  transferredBytes: 0,
  remainingMs: null,
};

afterEach(() => jest.useRealTimers());

test('Cancel ignores the second tap of the double tap that started the import', async () => {
  jest.useFakeTimers();
  await renderScreen(
    () => <ImportJobPanel job={RUNNING_JOB} onShowLibrary={jest.fn()} />,
    createTestStore().store,
  );
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();

  await act(() => jest.advanceTimersByTime(500));

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled();
});
