import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { Playback } from './playback';

/** Returns `select(eventTimeMs)` and renders only when that result changes. Memoize `select`. */
export function useEventTimeSelector<Value>(
  playback: Playback,
  select: (eventTimeMs: number) => Value,
): Value {
  return useAtomValue(useMemo(() => atom((get) => select(get(playback.eventTimeAtom))), [playback, select]));
}
