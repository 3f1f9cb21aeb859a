import type { Playback } from '../../components/playback/playback';
import { useKeyboardShortcuts } from '../../components/playback/useKeyboardShortcuts';
import { usePlaybackShortcuts } from '../../components/playback/usePlaybackShortcuts';
import { CAMERAS, type Camera } from '../../domain/recording/camera';
import type { PlayerMode } from './usePlayerMode';

/** The digits 1 to 6 select the car's cameras in the order of `CAMERAS`. */
export function usePlayerShortcuts(
  playback: Playback,
  mode: PlayerMode,
  carCameras: readonly Camera[],
  onCameraKey: (camera: Camera) => void,
): void {
  usePlaybackShortcuts(playback);
  const cameraShortcuts = CAMERAS.filter((camera) => carCameras.includes(camera)).map(
    (camera, index) => [String(index + 1), () => onCameraKey(camera)] as const,
  );
  useKeyboardShortcuts({
    ...Object.fromEntries(cameraShortcuts),
    f: mode.toggleFullscreen,
    Escape: mode.leaveMode,
  });
}
