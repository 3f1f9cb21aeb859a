import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { hasStorageErrorCode } from '../domain/files/storageError';

export type Toast = { message: string; isError?: boolean; action?: { label: string; onPress: () => void } };

/** Set it to show a toast. `ToastHost` clears it. */
export const toastAtom = atom<Toast | null>(null);

const SAVE_FAILURE_MESSAGE = "Couldn't save that change. Try again.";
const DISK_FULL_MESSAGE = 'This phone is out of storage. Free up some space and try again.';

export type RunAction = (action: () => unknown, failureMessage?: string) => Promise<boolean>;

/** Returns a function that runs an action and shows a toast if it throws. It resolves to true on success. */
export function useRunAction(): RunAction {
  const showToast = useSetAtom(toastAtom);
  return useCallback(
    async (action, failureMessage = SAVE_FAILURE_MESSAGE) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (!hasStorageErrorCode(error, 'cancelled')) {
          const message = hasStorageErrorCode(error, 'diskFull') ? DISK_FULL_MESSAGE : failureMessage;
          showToast({ message, isError: true });
        }
        return false;
      }
    },
    [showToast],
  );
}
