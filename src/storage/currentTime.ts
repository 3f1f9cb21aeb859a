import { atom } from 'jotai';
import { convertEpochToLocalMs } from '../domain/time/localTimestamp';
import { MINUTE_MS } from '../domain/time/timeUnits';
import { getServices } from '../services/services';

const refreshCountAtom = atom(0);
refreshCountAtom.onMount = (setRefreshCount) => {
  const incrementRefreshCount = (): void => setRefreshCount((count) => count + 1);
  incrementRefreshCount();
  const interval = setInterval(incrementRefreshCount, MINUTE_MS);
  return () => clearInterval(interval);
};

/** The phone's wall clock in local milliseconds, rounded down to the minute. It advances while subscribed. */
export const currentLocalMsAtom = atom((get) => {
  get(refreshCountAtom);
  return Math.floor(convertEpochToLocalMs(getServices(get).clock.getEpochMs()) / MINUTE_MS) * MINUTE_MS;
});
