import type { StorageErrorCode } from '../../domain/files/storageError';
import { formatCount } from '../../domain/format/formatMeasurement';
import { CAMERA_LABELS } from '../../domain/recording/camera';
import type { DamagedClip, RepairState } from '../../storage/repair/repairEvent';

export type RepairText = { title: string; message: string };

const SOURCE_ABSENT_MESSAGE = 'Connect the drive, folder or hub that holds this event, then try again.';

const FAILURE_MESSAGES: Partial<Record<StorageErrorCode, string>> = {
  diskFull: 'This phone is out of storage. Free up some space and try again.',
  sourceUnavailable: SOURCE_ABSENT_MESSAGE,
  accessDenied: SOURCE_ABSENT_MESSAGE,
  notFound: 'A damaged file is no longer there. Import the event again.',
};

export function describeDamage(clips: readonly DamagedClip[]): RepairText {
  const [onlyClip] = clips.length === 1 ? clips : [];
  return {
    title: onlyClip ? `${CAMERA_LABELS[onlyClip.camera]} clip damaged` : `${clips.length} clips damaged`,
    message: onlyClip ? 'The original stays as it is.' : 'The originals stay as they are.',
  };
}

export function describeRepairFailure(errorCode: StorageErrorCode): RepairText {
  return {
    title: 'The repair stopped',
    message: FAILURE_MESSAGES[errorCode] ?? "A file couldn't be read or written. Try again.",
  };
}

export function describeRepairOutcome({
  repairedCount,
  unrepairableReasons,
}: Extract<RepairState, { status: 'finished' }>): RepairText {
  const failedCount = unrepairableReasons.length;
  if (failedCount === 0) {
    return {
      title: `${formatCount(repairedCount, 'clip')} repaired`,
      message: 'Timing is estimated. Nothing the car wrote was changed.',
    };
  }
  const message = unrepairableReasons.includes('noParameterSets')
    ? 'Import a clip that plays, from the same camera and day, then try again.'
    : `The car saved no complete picture in ${failedCount === 1 ? 'one clip' : `${failedCount} clips`}.`;
  return {
    title:
      repairedCount === 0
        ? "Couldn't repair"
        : `${repairedCount} of ${repairedCount + failedCount} clips repaired`,
    message,
  };
}
