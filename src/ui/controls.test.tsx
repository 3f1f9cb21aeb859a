import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../test/support/renderScreen';
import { createTestStore } from '../../test/support/testServices';
import { StorageError } from '../domain/files/storageError';
import { Button } from './Button';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { Switch } from './Switch';
import { toastAtom, useRunAction } from './toast';

async function renderControl(Control) {
  const { store } = createTestStore();
  await renderScreen(Control, store);
  return store;
}

test.each([
  [{}, 1],
  [{ isDisabled: true }, 0],
  [{ isLoading: true }, 0],
])('a button with %j handles %d presses', async (props, expectedCount) => {
  const onPress = jest.fn();
  await renderControl(() => <Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('a switch reports its state and toggles', async () => {
  await renderControl(function SyncSwitch() {
    const [isOn, setIsOn] = useState(false);
    return <Switch accessibilityLabel="Sync" isOn={isOn} onChange={setIsOn} />;
  });

  await fireEvent.press(screen.getByRole('switch', { name: 'Sync', checked: false }));

  expect(screen.getByRole('switch', { name: 'Sync' })).toBeChecked();
});

test('a menu closes before it runs the chosen item', async () => {
  const calls = [];
  await renderControl(() => (
    <MenuSheet
      isVisible
      title="More"
      items={[{ label: 'Share', onPress: () => calls.push('share') }]}
      onClose={() => calls.push('close')}
    />
  ));

  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(calls).toEqual(['close', 'share']);
});

test('a toast shows once while a sheet is open', async () => {
  const store = await renderControl(() => <Sheet isVisible title="Name" onClose={jest.fn()} />);

  await act(() => store.set(toastAtom, { message: 'Saved' }));

  expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
});

test.each([
  ['diskFull', { message: 'This phone is out of storage. Free up some space and try again.', isError: true }],
  ['inputOutput', { message: 'Not saved', isError: true }],
  ['cancelled', null],
])('an action that fails with %s shows %j', async (code, expectedToast) => {
  const store = await renderControl(function FailingButton() {
    const runAction = useRunAction();
    return (
      <Button
        label="Save"
        onPress={() =>
          runAction(() => Promise.reject(new StorageError(code, 'path is unwritable')), 'Not saved')
        }
      />
    );
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(store.get(toastAtom)).toEqual(expectedToast);
});
