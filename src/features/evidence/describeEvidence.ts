import type { EvidenceStep } from '../../storage/evidence/evidenceProgress';
import type { EvidenceJobState } from './useEvidenceJob';

export const STEP_LABELS: Record<EvidenceStep, string> = {
  downloading: 'Downloading the clips',
  copying: 'Collecting the originals',
  rendering: 'Making the viewing copy',
  hashing: 'Computing checksums',
  archiving: 'Packing the files',
};

export function describeEvidenceFailure({
  errorCode,
  step,
}: Extract<EvidenceJobState, { status: 'failed' }>): {
  title: string;
  message: string;
} {
  if (errorCode === 'diskFull') {
    return {
      title: 'This phone is out of storage',
      message: 'Free up some space, or choose a shorter time or fewer cameras.',
    };
  }
  if (errorCode === 'sourceUnavailable' || errorCode === 'accessDenied') {
    return {
      title: "Can't reach the footage",
      message: 'Connect the drive, folder or hub that holds this event, then try again.',
    };
  }
  if (errorCode === 'notFound') {
    return {
      title: 'These clips are no longer there',
      message: 'They were moved or deleted. Choose another time or camera, or import the event again.',
    };
  }
  return step === 'rendering'
    ? { title: "Couldn't make the viewing copy", message: 'Try again with the app open, or leave it out.' }
    : { title: "Couldn't create the ZIP file", message: "A file couldn't be read or written. Try again." };
}
