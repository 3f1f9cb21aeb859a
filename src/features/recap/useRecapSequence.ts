import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { RecapEntry } from '../../domain/recap/recapEntries';

export type RecapSequence = {
  currentIndex: number;
  isPlaying: boolean;
  togglePlaying: () => void;
  pause: () => void;
  restart: () => void;
  /** Starts playing at an event. An index outside the list is ignored. */
  playAt: (index: number) => void;
  /** Continues with the next event, or stops after the last one. */
  finishCurrent: () => void;
};

/** A null `eventId` selects the first event. */
type SequenceState = { eventId: string | null; status: 'playing' | 'paused' | 'ended' };

const INITIAL_STATE: SequenceState = { eventId: null, status: 'playing' };

/** The position in the montage. It waits while `isSuspended` and while another screen has the focus. */
export function useRecapSequence(entries: readonly RecapEntry[], isSuspended: boolean): RecapSequence {
  const isFocused = useIsFocused();
  const [state, setState] = useState(INITIAL_STATE);
  const foundIndex = entries.findIndex((entry) => entry.summary.id === state.eventId);
  const currentIndex = Math.max(foundIndex, 0);
  const lastIndex = entries.length - 1;

  function playAt(index: number): void {
    const entry = entries[index];
    if (entry) setState({ eventId: entry.summary.id, status: 'playing' });
  }

  const stopSequence = (status: 'paused' | 'ended'): void =>
    setState({ eventId: entries[currentIndex]?.summary.id ?? null, status });

  return {
    currentIndex,
    isPlaying: isFocused && !isSuspended && state.status === 'playing',
    playAt,
    pause: () => stopSequence('paused'),
    restart: () => setState(INITIAL_STATE),
    togglePlaying() {
      if (state.status === 'playing') stopSequence('paused');
      else playAt(state.status === 'ended' && currentIndex === lastIndex ? 0 : currentIndex);
    },
    finishCurrent: () => (currentIndex < lastIndex ? playAt(currentIndex + 1) : stopSequence('ended')),
  };
}
