import { atom } from 'jotai';
import { convertEpochToLocalMs } from '../domain/time/localTimestamp';
import { getServices } from '../services/services';

const MINUTE_MS = 60_000;

const refreshCountAtom = atom(0);
refreshCountAtom.onMount = (setRefreshCount) => {
  const refresh = (): void => setRefreshCount((count) => count + 1);
  refresh();
  const interval = setInterval(refresh, MINUTE_MS);
  return () => clearInterval(interval);
};

/** The phone's wall clock in local milliseconds, rounded down to the minute. It advances while subscribed. */
export const currentLocalMsAtom = atom((get) => {
  get(refreshCountAtom);
  return Math.floor(convertEpochToLocalMs(getServices(get).clock.getEpochMs()) / MINUTE_MS) * MINUTE_MS;
});
