import type { Getter } from 'jotai';
import { getServices } from '../../services/services';
import { syncStateAtom } from './syncState';

/** The device's clock plus its last known lag, so that a clock that is behind loses no conflict. */
export function readEditClock(get: Getter): number {
  return Math.floor(getServices(get).clock.getEpochMs() + get(syncStateAtom).clockLagMs);
}

/** An edit has to win over the version that it replaces, even if that came from a clock that is ahead. */
export function getNextUpdatedAt(get: Getter, previousUpdatedAt: number): number {
  return Math.max(readEditClock(get), previousUpdatedAt + 1);
}
