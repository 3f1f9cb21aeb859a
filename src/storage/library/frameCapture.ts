import { atom } from 'jotai';
import { getClipTimeMs } from '../../domain/playback/clipSchedule';
import { getLocalMsAt, type EventTimeline, type PlayableClip } from '../../domain/recording/eventTimeline';
import { getServices } from '../../services/services';
import { SHARED_FILES_DIRECTORY } from './containerPaths';
import { resolveMediaAtom } from './mediaAccess';

/** Returns a name such as "2026-09-14_16-42-19.400-front.jpg", from the car's wall clock. */
function getFrameFileName(timeline: EventTimeline, clip: PlayableClip, eventTimeMs: number): string {
  const isoTime = new Date(getLocalMsAt(timeline, eventTimeMs)).toISOString();
  return `${isoTime.slice(0, -1).replace('T', '_').replaceAll(':', '-')}-${clip.camera}.jpg`;
}

/** Writes the unmirrored frame at full resolution to a temporary file, and resolves to its container path. */
export const captureFrameAtom = atom(
  null,
  async (get, set, timeline: EventTimeline, clip: PlayableClip, eventTimeMs: number): Promise<string> => {
    const outputPath = `${SHARED_FILES_DIRECTORY}/${getFrameFileName(timeline, clip, eventTimeMs)}`;
    await getServices(get).frameExtractor.extractFrame({
      media: await set(resolveMediaAtom, clip.location),
      clipTimeMs: clip.firstFrameTimeMs + getClipTimeMs(clip, eventTimeMs),
      maxWidth: null,
      outputPath,
    });
    return outputPath;
  },
);
