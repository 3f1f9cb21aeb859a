import { useAtomValue } from 'jotai';
import { formatDayAndTime } from '../../domain/format/formatTime';
import { convertEpochToLocalMs } from '../../domain/time/localTimestamp';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { displayFormatAtom } from '../../storage/preferences/settings';

/** Returns a function that formats an instant as "Today, 4:42 PM" in the phone's time zone. */
export function useInstantFormatter(): (epochMs: number) => string {
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  return (epochMs) => {
    const localMs = convertEpochToLocalMs(epochMs);
    return formatDayAndTime(localMs, format, currentLocalMs);
  };
}
