import { useAtomValue, useStore } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEventDayAndTime } from '../../domain/format/formatEvent';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { formatRemainingTime } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import { currentLocalMsAtom } from '../../storage/currentTime';
import {
  cancelDownloadsAtom,
  dismissDownloadOutcomeAtom,
  pauseDownloadsAtom,
  resumeDownloadsAtom,
  type DownloadQueue,
} from '../../storage/hub/downloadQueue';
import type { QueuedDownload } from '../../storage/hub/downloadRecords';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { useRunAction } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { hasImportProblems } from '../import/describeImportJob';
import { ImportProblemList } from '../import/ImportProblemList';
import { describeDownloadFailure, getDownloadFraction, type QueueDescription } from './describeDownloads';

const MAX_LISTED_DOWNLOAD_COUNT = 30;

type DownloadQueueSheetProps = {
  isVisible: boolean;
  queue: DownloadQueue;
  description: QueueDescription;
  onClose: () => void;
};

function describeDownload(
  { id, sizeBytes }: QueuedDownload,
  { active, errorCodesById }: DownloadQueue,
): string {
  const errorCode = errorCodesById.get(id);
  if (errorCode) return describeDownloadFailure(errorCode);
  if (active?.downloadId !== id)
    return sizeBytes === null ? 'Waiting' : `Waiting · ${formatByteSize(sizeBytes)}`;
  const remainingMs = active.progress?.remainingMs ?? null;
  return remainingMs === null ? 'Downloading' : formatRemainingTime(remainingMs);
}

export function DownloadQueueSheet({
  isVisible,
  queue,
  description,
  onClose,
}: DownloadQueueSheetProps): ReactNode {
  const store = useStore();
  const runAction = useRunAction();
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const { downloads, active, outcome } = queue;
  const { status, title, message } = description;
  const unlistedCount = downloads.length - MAX_LISTED_DOWNLOAD_COUNT;

  const cancelDownloads = (cancelled: readonly QueuedDownload[]): void =>
    void runAction(() =>
      store.set(
        cancelDownloadsAtom,
        cancelled.map(({ id }) => id),
      ),
    );

  const footer =
    status === 'completed' ? (
      <Button label="Done" onPress={() => store.set(dismissDownloadOutcomeAtom)} />
    ) : (
      <ButtonRow>
        <Button variant="onSheet" label="Cancel all" onPress={() => cancelDownloads(downloads)} />
        {status === 'running' ? (
          <Button label="Pause" onPress={() => void runAction(() => store.set(pauseDownloadsAtom))} />
        ) : (
          <Button
            label={status === 'paused' ? 'Resume' : 'Retry'}
            onPress={() => void runAction(() => store.set(resumeDownloadsAtom))}
          />
        )}
      </ButtonRow>
    );

  return (
    <Sheet isVisible={isVisible} title="Downloads" onClose={onClose} footer={footer}>
      <View style={styles.summary}>
        <AppText aria-live="polite">{title}</AppText>
        {status === 'running' && (
          <ProgressBar
            accessibilityLabel="Download progress"
            fraction={getDownloadFraction(active?.progress ?? null)}
          />
        )}
        <AppText variant="footnote" color={colors.textSecondary} isTabular={status === 'running'}>
          {message}
        </AppText>
      </View>
      {downloads.length > 0 && (
        <ListSection isOnSurface>
          {downloads.slice(0, MAX_LISTED_DOWNLOAD_COUNT).map((download) => {
            const eventTitle = formatEventDayAndTime(download, format, currentLocalMs);
            return (
              <ListRow
                key={download.id}
                title={eventTitle}
                subtitle={status === 'failed' ? undefined : describeDownload(download, queue)}
                trailing={
                  <IconButton
                    icon={X}
                    iconSize={18}
                    accessibilityLabel={`Cancel ${eventTitle}`}
                    onPress={() => cancelDownloads([download])}
                  />
                }
              />
            );
          })}
          {unlistedCount > 0 && <ListRow title={formatCount(unlistedCount, 'more event')} />}
        </ListSection>
      )}
      {outcome && hasImportProblems(outcome) && <ImportProblemList job={outcome} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.card },
});
