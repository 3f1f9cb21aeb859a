import { useSetAtom } from 'jotai';
import { useCallback, useRef, useState } from 'react';
import { toastAtom } from '../../ui/toast';
import { describeBackendError } from './describeBackendError';

export type BackendRequest = {
  isPending: boolean;
  /** Resolves to true on success. A call while another is pending is ignored. */
  runRequest: (sendRequest: () => Promise<unknown>) => Promise<boolean>;
};

/** `showError` gets the failure in the user's words, and must keep its identity between renders. */
export function useBackendRequest(showError: (message: string) => void): BackendRequest {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  const runRequest = useCallback(
    async (sendRequest: () => Promise<unknown>) => {
      if (isPendingRef.current) return false;
      isPendingRef.current = true;
      setIsPending(true);
      try {
        await sendRequest();
        return true;
      } catch (error) {
        showError(describeBackendError(error));
        return false;
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
    [showError],
  );

  return { isPending, runRequest };
}

/** For a request without a field of its own: a failure shows as a toast. */
export function useToastedRequest(): BackendRequest {
  const showToast = useSetAtom(toastAtom);
  return useBackendRequest(useCallback((message) => showToast({ message, isError: true }), [showToast]));
}
