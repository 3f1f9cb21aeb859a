import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../test/support/renderScreen';
import { createTestStore } from '../../test/support/testServices';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

async function renderThrowingScreen() {
  const fault = { isActive: true };
  function Content() {
    if (fault.isActive) throw new Error('rendering failed');
    return <Text>Content</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderScreen(
    () => (
      <ScreenErrorBoundary>
        <Content />
      </ScreenErrorBoundary>
    ),
    createTestStore().store,
  );
  return fault;
}

test('shows a recovery view in place of a screen that throws', async () => {
  await renderThrowingScreen();

  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
});

test('renders the screen again after "Try again"', async () => {
  const fault = await renderThrowingScreen();
  fault.isActive = false;

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
