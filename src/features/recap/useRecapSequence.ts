import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { RecapEntry } from '../../domain/recap/recapEntries';

export type RecapSequence = {
  currentIndex: number;
  isPlaying: boolean;
  togglePlaying: () => void;
  pause: () => void;
  /** Starts playing at an event. An index outside the list is ignored. */
  playAt: (index: number) => void;
  /** Continues with the next event, or stops after the last one. */
  finishCurrent: () => void;
};

/** The position in the montage. It stays on its event if a filter keeps that event, and else starts over. */
export function useRecapSequence(entries: readonly RecapEntry[]): RecapSequence {
  const isFocused = useIsFocused();
  const [state, setState] = useState<{ eventId: string | null; status: 'playing' | 'paused' | 'ended' }>({
    eventId: null,
    status: 'playing',
  });
  const foundIndex = entries.findIndex((entry) => entry.summary.id === state.eventId);
  const currentIndex = Math.max(foundIndex, 0);
  const lastIndex = entries.length - 1;

  function playAt(index: number): void {
    const entry = entries[index];
    if (entry) setState({ eventId: entry.summary.id, status: 'playing' });
  }

  const stop = (status: 'paused' | 'ended'): void =>
    setState({ eventId: entries[currentIndex]?.summary.id ?? null, status });

  return {
    currentIndex,
    isPlaying: isFocused && state.status === 'playing',
    playAt,
    pause: () => stop('paused'),
    togglePlaying() {
      if (state.status === 'playing') stop('paused');
      else playAt(state.status === 'ended' && currentIndex === lastIndex ? 0 : currentIndex);
    },
    finishCurrent: () => (currentIndex < lastIndex ? playAt(currentIndex + 1) : stop('ended')),
  };
}
