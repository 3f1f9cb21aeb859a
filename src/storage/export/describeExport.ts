import { atom } from 'jotai';
import { sumBy } from '../../domain/collections/sumBy';
import { findCopyableAudioTrack } from '../../domain/export/audioCopy';
import { getEncoderConfig } from '../../domain/export/exportQuality';
import { getRequestOrientation, type ExportRequest } from '../../domain/export/exportRequest';
import { runWithMediaInput } from '../../domain/export/mediaInput';
import { listClipsToCopy, planSegments } from '../../domain/export/planSegments';
import { planSound, type SoundOmissionReason } from '../../domain/export/planSound';
import { getOutputDurationMs, type ResolvedPart } from '../../domain/export/splitOutput';
import { readEventData } from '../edit/eventData';
import { openByteSourceAtom } from '../library/mediaAccess';
import { requireOpenedEventAtom } from '../library/openedEvent';

export type ExportDescription = {
  outputDurationMs: number;
  /** Of the clips that are copied from a drive, hub or cloud directory for the duration of the export. */
  linkedClipBytes: number;
  /** Null if the output keeps the sound, or there is none. */
  soundOmissionReason: SoundOmissionReason | null;
};

/** Works from the timelines as they are known, so it waits for no telemetry. Rejects with a `StorageError`. */
export const describeExportAtom = atom(
  null,
  async (get, set, request: ExportRequest): Promise<ExportDescription> => {
    const parts: ResolvedPart[] = [];
    for (const { eventId, project } of request.parts) {
      const event = await set(requireOpenedEventAtom, eventId);
      parts.push({ project, eventData: readEventData(get, event, [], []) });
    }
    // Every quality shows the same clips.
    const config = getEncoderConfig({ resolution: '720p', frameRate: 60 }, getRequestOrientation(request));
    const linkedClips = listClipsToCopy(planSegments(parts, config));

    const sound = planSound(parts);
    const isSoundUnsupported =
      sound.status === 'copied' &&
      !(await runWithMediaInput(() => set(openByteSourceAtom, sound.location), findCopyableAudioTrack));
    const plannedOmissionReason = sound.status === 'omitted' ? sound.reason : null;

    return {
      outputDurationMs: getOutputDurationMs(parts),
      linkedClipBytes: sumBy(linkedClips, ({ sizeBytes }) => sizeBytes),
      soundOmissionReason: isSoundUnsupported ? 'unsupportedFormat' : plannedOmissionReason,
    };
  },
);
