import { readMovie } from '../../domain/mp4/readMovie';
import { getClipKey } from '../../domain/playback/clipSchedule';
import { getServices } from '../../services/services';
import type { AppStore } from '../../storage/appStore';
import { readFromUri, resolveUri } from '../../storage/library/mediaAccess';
import type { PlaybackEnvironment } from './engine/playbackEnvironment';

/** Reads a clip's sample table on the first frame step, and keeps the times of the latest clip. */
export function createFrameTimesReader(store: AppStore): PlaybackEnvironment['readFrameTimesMs'] {
  let latest: { clipKey: string; frameTimesMs: number[] } | null = null;
  return async (clip) => {
    const clipKey = getClipKey(clip);
    if (latest?.clipKey === clipKey) return latest.frameTimesMs;
    try {
      const uri = await resolveUri(store, clip.location);
      const { presentation } = await readFromUri(getServices(store.get).files, uri, readMovie);
      latest = {
        clipKey,
        frameTimesMs: [...presentation.clipTimesMs].sort((first, second) => first - second),
      };
      return latest.frameTimesMs;
    } catch {
      // The clip's player fails for the same reason, and reports it.
      return null;
    }
  };
}
