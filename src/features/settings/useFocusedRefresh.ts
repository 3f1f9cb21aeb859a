import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getRetryAfterMs } from '../../services/backendError';
import { useServices } from '../../services/services';

/**
 * Calls `refresh` every `intervalMs` while the screen is focused and the app is in the foreground.
 * Returns whether the last call failed.
 */
export function useFocusedRefresh(refresh: () => Promise<void>, intervalMs: number): boolean {
  const { device } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      let isInForeground = true;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = device.subscribeToForeground((isNowInForeground) => {
        isInForeground = isNowInForeground;
      });

      async function runRefresh(): Promise<void> {
        let delayMs = intervalMs;
        try {
          if (isInForeground) await refresh();
          setHasFailed(false);
        } catch (error) {
          setHasFailed(true);
          delayMs = Math.max(intervalMs, getRetryAfterMs(error));
        }
        if (isFocused) timer = setTimeout(runRefresh, delayMs);
      }

      void runRefresh();
      return () => {
        isFocused = false;
        clearTimeout(timer);
        unsubscribe();
      };
    }, [device, refresh, intervalMs]),
  );

  return hasFailed;
}
