import { useAtomValue } from 'jotai';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { formatEventDayAndTime } from '../../domain/format/formatEvent';
import { formatCount } from '../../domain/format/formatMeasurement';
import { currentLocalMsAtom } from '../../storage/currentTime';
import type { ImportOutcome } from '../../storage/import/importListedEvent';
import { displayFormatAtom } from '../../storage/settings';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';

const MAX_LISTED_EVENT_COUNT = 20;

const SKIP_EXPLANATIONS = {
  damaged: 'Not imported: all of its clips are damaged.',
  empty: 'Not imported: all of its clips are empty.',
  encrypted: 'Not imported: its clips are encrypted.',
  unreadable: "Not imported: its files couldn't be read.",
} as const;

export function ImportProblemList({ job }: { job: ImportOutcome }): ReactNode {
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const unlistedCount = job.skippedEvents.length - MAX_LISTED_EVENT_COUNT;
  return (
    <ListSection isOnSurface>
      {job.damagedClipCount > 0 && (
        <ListRow
          icon={VideoOff}
          title={formatCount(job.damagedClipCount, 'damaged clip')}
          subtitle="Those cameras show “No video”."
        />
      )}
      {job.encryptedClipCount > 0 && (
        <ListRow
          icon={Lock}
          title={formatCount(job.encryptedClipCount, 'encrypted clip')}
          subtitle="Left out. Decrypt at dashcam.tesla.com, then import again."
        />
      )}
      {job.unreadableClipCount > 0 && (
        <ListRow
          icon={FileWarning}
          title={formatCount(job.unreadableClipCount, 'unreadable clip')}
          subtitle="Left out. Import again to retry."
        />
      )}
      {job.skippedEvents.slice(0, MAX_LISTED_EVENT_COUNT).map((event) => (
        <ListRow
          key={event.key}
          icon={event.reason === 'encrypted' ? Lock : VideoOff}
          title={formatEventDayAndTime(event, format, currentLocalMs)}
          subtitle={SKIP_EXPLANATIONS[event.reason]}
        />
      ))}
      {unlistedCount > 0 && <ListRow title={`${formatCount(unlistedCount, 'more event')} not imported`} />}
    </ListSection>
  );
}
