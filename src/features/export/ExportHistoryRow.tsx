import { useAtomValue } from 'jotai';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/event/Thumbnail';
import { describeJobStatus } from '../../components/export/describeJob';
import type { ExportJob } from '../../domain/export/exportJob';
import { RESOLUTION_LABELS } from '../../domain/export/exportQuality';
import { formatByteSize } from '../../domain/format/formatMeasurement';
import { formatDayAndTime, formatDuration } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import { convertEpochToLocalMs } from '../../domain/time/localTimestamp';
import { useAppNavigation } from '../../navigation/routes';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { getJobProgressAtom } from '../../storage/export/exportJobs';
import { getPosterUriAtom } from '../../storage/export/exportPoster';
import { displayFormatAtom } from '../../storage/preferences/settings';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { radius, spacing } from '../../ui/tokens';
import { useShareVideo } from './useShareVideo';

function Poster({ outputPath, children }: { outputPath: string; children: ReactNode }): ReactNode {
  const uri = useAtomValue(getPosterUriAtom(outputPath));
  return (
    <Thumbnail uri={uri} recyclingKey={outputPath} style={styles.thumbnail}>
      {children}
    </Thumbnail>
  );
}

export function ExportHistoryRow({ job }: { job: ExportJob }): ReactNode {
  const navigation = useAppNavigation();
  const shareVideo = useShareVideo();
  const progress = useAtomValue(getJobProgressAtom(job.id));
  const format = useAtomValue(displayFormatAtom);
  const currentLocalMs = useAtomValue(currentLocalMsAtom);
  const { state, request } = job;
  const localMs = convertEpochToLocalMs(job.createdAt);
  const dateText = formatDayAndTime(localMs, format, currentLocalMs);
  const statusText =
    state.status === 'done'
      ? `${RESOLUTION_LABELS[job.quality.resolution]} · ${formatByteSize(state.sizeBytes)}`
      : describeJobStatus(job, progress);
  const durationBadge = (
    <View style={styles.duration}>
      <Badge label={formatDuration(job.outputDurationMs)} variant="onVideo" />
    </View>
  );

  return (
    <View style={styles.card}>
      <AppPressable
        accessibilityLabel={`${request.title}, ${dateText}, ${statusText}`}
        feedback="fade"
        onPress={() => navigation.navigate('ExportJob', { jobId: job.id })}
        style={styles.link}
      >
        {state.status === 'done' ? (
          <Poster outputPath={state.outputPath}>{durationBadge}</Poster>
        ) : (
          <Thumbnail uri={null} style={styles.thumbnail}>
            {durationBadge}
          </Thumbnail>
        )}
        <View style={styles.text}>
          <AppText numberOfLines={2}>{request.title}</AppText>
          <AppText variant="footnote" color={colors.textSecondary}>
            {dateText}
          </AppText>
          <AppText variant="footnote" color={state.status === 'failed' ? colors.alert : colors.textSecondary}>
            {statusText}
          </AppText>
          {state.status !== 'done' && state.status !== 'failed' && (
            <ProgressBar
              accessibilityLabel="Export progress"
              fraction={progress.progressFraction}
              style={styles.progress}
            />
          )}
        </View>
      </AppPressable>
      {state.status === 'done' && (
        <IconButton
          icon={Share}
          accessibilityLabel={`Share ${request.title}`}
          onPress={() => shareVideo(state.outputPath)}
          style={styles.shareButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.card,
    borderRadius: radius.card,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  link: { flex: 1, minHeight: 92, flexDirection: 'row' },
  thumbnail: { width: 128 },
  duration: { position: 'absolute', left: spacing.card, bottom: spacing.card },
  text: { flex: 1, justifyContent: 'center', padding: spacing.row },
  progress: { marginTop: 6 },
  shareButton: { marginLeft: -spacing.card, marginRight: 6 },
});
