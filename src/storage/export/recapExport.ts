import { atom } from 'jotai';
import { createSingleCameraProject } from '../../domain/edit/createProject';
import type { ExportPart } from '../../domain/export/exportRequest';
import { planRecapClip, type RecapView } from '../../domain/recap/recapClip';
import { CAMERA_LABELS } from '../../domain/recording/camera';
import { describeReason } from '../../domain/recording/reason';
import { openEventAtom } from '../library/openedEvent';

type CollectOptions = { signal: AbortSignal; onProgress: (openedCount: number) => void };

/**
 * Opens each event and returns one export part for each that can be played with `view`, in order. After
 * `signal` aborts it opens no further event.
 */
export const collectRecapPartsAtom = atom(
  null,
  async (
    _get,
    set,
    eventIds: readonly string[],
    view: RecapView,
    { signal, onProgress }: CollectOptions,
  ): Promise<ExportPart[]> => {
    const parts: ExportPart[] = [];
    for (const [index, eventId] of eventIds.entries()) {
      if (signal.aborted) break;
      onProgress(index);
      const state = await set(openEventAtom, eventId, signal);
      if (state.status !== 'ready') continue;
      const { summary, timeline } = state.event;
      const { camera, range, hasVideo } = planRecapClip(timeline, view);
      const label = [CAMERA_LABELS[camera], describeReason(summary.reason)?.label]
        .filter(Boolean)
        .join(' · ');
      if (hasVideo)
        parts.push({ eventId, project: createSingleCameraProject(timeline, { camera, range, label }) });
    }
    return parts;
  },
);
