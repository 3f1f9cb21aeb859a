import { useAtomValue } from 'jotai';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEventDayAndTime } from '../../domain/format/formatEvent';
import { formatCount } from '../../domain/format/formatMeasurement';
import { currentLocalMsAtom } from '../../storage/currentTime';
import type { ImportOutcome } from '../../storage/import/importListedEvent';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { RepairNotice } from '../repair/RepairNotice';

const MAX_LISTED_EVENT_COUNT = 20;

const SKIP_EXPLANATIONS = {
  damaged: 'Not imported: all of its clips are damaged.',
  empty: 'Not imported: all of its clips are empty.',
  encrypted: 'Not imported: its clips are encrypted.',
  unreadable: "Not imported: its files couldn't be read.",
} as const;

const CLIP_PROBLEMS = [
  {
    countName: 'damagedClipCount',
    noun: 'damaged clip',
    icon: VideoOff,
    message: 'Those cameras show “No video”. Open the event to repair it.',
  },
  {
    countName: 'encryptedClipCount',
    noun: 'encrypted clip',
    icon: Lock,
    message: 'Left out. Decrypt at dashcam.tesla.com, then import again.',
  },
  {
    countName: 'unreadableClipCount',
    noun: 'unreadable clip',
    icon: FileWarning,
    message: 'Left out. Import again to retry.',
  },
] as const;

/** What an import left out or found damaged, with the offer to repair where there is data. */
export function ImportProblemList({ job }: { job: ImportOutcome }): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const listedEvents = job.skippedEvents.slice(0, MAX_LISTED_EVENT_COUNT);
  const unlistedCount = job.skippedEvents.length - listedEvents.length;
  return (
    <View style={styles.list}>
      {listedEvents.map((event) => {
        const title = formatEventDayAndTime(event, format, currentLocalMs);
        return event.repairableEventId ? (
          <RepairNotice key={event.key} isOnSurface eventId={event.repairableEventId} title={title} />
        ) : (
          <Notice
            key={event.key}
            isOnSurface
            icon={event.reason === 'encrypted' ? Lock : VideoOff}
            title={title}
            message={SKIP_EXPLANATIONS[event.reason]}
          />
        );
      })}
      {unlistedCount > 0 && (
        <Notice
          isOnSurface
          icon={VideoOff}
          title={`${formatCount(unlistedCount, 'more event')} not imported`}
        />
      )}
      {CLIP_PROBLEMS.filter(({ countName }) => job[countName] > 0).map(
        ({ countName, noun, ...noticeProps }) => (
          <Notice key={countName} {...noticeProps} isOnSurface title={formatCount(job[countName], noun)} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.card },
});
