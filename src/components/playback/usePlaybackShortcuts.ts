import type { Playback } from './playback';
import { useKeyboardShortcuts } from './useKeyboardShortcuts';

const SKIP_MS = 5_000;

export function usePlaybackShortcuts(playback: Playback): void {
  useKeyboardShortcuts({
    Space: playback.togglePlaying,
    ArrowLeft: () => playback.stepFrames(-1),
    ArrowRight: () => playback.stepFrames(1),
    'Shift+ArrowLeft': () => playback.seek(playback.getEventTimeMs() - SKIP_MS),
    'Shift+ArrowRight': () => playback.seek(playback.getEventTimeMs() + SKIP_MS),
  });
}
