import { throwIfCancelled } from '../domain/files/transfer';

type NativeOperation = {
  subscribeToProgress(): { remove(): void };
  start(): Promise<unknown>;
  cancel(): void;
};

/** Settles only after the native side has stopped, so that the caller can delete the partial output. */
export async function runCancellable(operation: NativeOperation, signal: AbortSignal): Promise<void> {
  throwIfCancelled(signal);
  const subscription = operation.subscribeToProgress();
  signal.addEventListener('abort', operation.cancel);
  try {
    await operation.start();
  } finally {
    signal.removeEventListener('abort', operation.cancel);
    subscription.remove();
  }
}
