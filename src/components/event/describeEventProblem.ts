import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { OpenedEventState } from '../../storage/library/openedEvent';
import type { Icon } from '../../ui/icon';
import { IMPORT_SOURCES } from '../import/importSources';

export type EventProblem = Extract<OpenedEventState, { status: 'sourceAbsent' | 'failed' }>;

type ProblemDescription = { icon: Icon; title: string; message: string; canRetry: boolean };

const FAILURES: Record<Extract<EventProblem, { status: 'failed' }>['reason'], ProblemDescription> = {
  notFound: {
    icon: VideoOff,
    title: 'This event is gone',
    message: 'It was deleted from the library.',
    canRetry: false,
  },
  corruptRecord: {
    icon: FileWarning,
    title: "This event can't be read",
    message: 'Import it again from where it was recorded to restore it.',
    canRetry: false,
  },
  footageMissing: {
    icon: VideoOff,
    title: 'The footage is missing',
    message: "Footage isn't part of phone backups. Import this event again to watch it.",
    canRetry: false,
  },
  noReadableClip: {
    icon: VideoOff,
    title: 'These clips are damaged',
    message: "None of this event's clips can be played. This can happen when the car loses power.",
    canRetry: true,
  },
  encrypted: {
    icon: Lock,
    title: 'These clips are encrypted',
    message: "Decrypt them in the car's viewer or at dashcam.tesla.com, then import them again.",
    canRetry: false,
  },
  diskFull: {
    icon: HardDrive,
    title: 'This phone is out of storage',
    message: 'Free up some space, then try again.',
    canRetry: true,
  },
  unreadable: {
    icon: FileWarning,
    title: "Couldn't open this event",
    message: "Its files couldn't be read. Check the connection to its source, then try again.",
    canRetry: true,
  },
};

export function describeEventProblem(problem: EventProblem): ProblemDescription {
  if (problem.status === 'failed') return FAILURES[problem.reason];
  const { sourceKind, sourceName, errorCode } = problem;
  const { icon } = IMPORT_SOURCES[sourceKind];
  const name = sourceName ? `“${sourceName}”` : 'its source';
  if (errorCode === 'notFound') {
    return {
      icon,
      title: 'The footage is no longer there',
      message: `This event is no longer on ${name}. It was moved or deleted, or the car recorded over it.`,
      canRetry: true,
    };
  }
  if (sourceKind === 'hub' && errorCode === 'accessDenied') {
    return {
      icon,
      title: 'The hub refused the password',
      message: `Update the password of ${name} in Settings > Hubs, then try again.`,
      canRetry: true,
    };
  }
  if (sourceKind === 'hub') {
    return {
      icon,
      title: 'Connect to the hub',
      message: `This event is on ${name}. Join the same Wi-Fi network, then try again.`,
      canRetry: true,
    };
  }
  if (errorCode === 'accessDenied') {
    return {
      icon,
      title: 'Allow access again',
      message: `This event is in ${name}. Choose that folder again to watch it.`,
      canRetry: true,
    };
  }
  return sourceKind === 'drive'
    ? {
        icon,
        title: 'Connect the drive',
        message: `This event is on ${name}. Plug it in, then try again.`,
        canRetry: true,
      }
    : {
        icon,
        title: "The cloud folder isn't available",
        message: `This event is in ${name}. Check your connection, then try again.`,
        canRetry: true,
      };
}
