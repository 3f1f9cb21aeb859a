import type { DirectorBand } from '../../../domain/edit/directorCuts';
import { formatTimecode } from '../../../domain/format/formatTime';
import { CAMERA_LABELS } from '../../../domain/recording/camera';

/** Returns "Back · 0:31 to 0:43". */
export function describeBand({ camera, startMs, endMs }: DirectorBand): string {
  return `${CAMERA_LABELS[camera]} · ${formatTimecode(startMs)} to ${formatTimecode(endMs)}`;
}
