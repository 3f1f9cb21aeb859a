import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeJobStatus,
  FAILURE_MESSAGES,
  formatPercent,
  PAUSE_DESCRIPTIONS,
} from '../../components/export/describeJob';
import type { ExportJob } from '../../domain/export/exportJob';
import { formatDuration } from '../../domain/format/formatTime';
import { colors } from '../../domain/overlay/colors';
import { getJobProgressAtom } from '../../storage/export/exportJobs';
import { backgroundModeAtom } from '../../storage/export/exportQueue';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Logo } from '../../ui/Logo';
import { ProgressBar } from '../../ui/ProgressBar';
import { maxFontScales, spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';

function getHint({ state }: ExportJob, isTimeLimited: boolean): string {
  if (state.status === 'paused') return PAUSE_DESCRIPTIONS[state.reason].message;
  return isTimeLimited
    ? 'Keep the app open. On this phone the export pauses soon after you leave, and continues when you return.'
    : 'Progress also shows on your lock screen';
}

export function JobProgressStatus({ job }: { job: ExportJob }): ReactNode {
  const progress = useAtomValue(getJobProgressAtom(job.id));
  const isTimeLimited = useAtomValue(backgroundModeAtom) === 'timeLimited';
  const isInline = useWindowClass() === 'phoneLandscape';
  const isPaused = job.state.status === 'paused';
  const { progressFraction } = progress;
  const HintIcon = isTimeLimited ? Sun : Lock;

  return (
    <>
      <View style={[styles.figures, isInline && styles.inlineFigures]}>
        <AppText variant={isInline ? 'speed' : 'display'} isTabular maxFontSizeMultiplier={1}>
          {formatPercent(progressFraction)}
          <AppText
            variant={isInline ? 'title' : 'titleLarge'}
            color={colors.textSecondary}
            maxFontSizeMultiplier={1}
            style={!isInline && styles.percentSign}
          >
            %
          </AppText>
        </AppText>
        <AppText
          role={isPaused ? 'alert' : undefined}
          variant={isPaused ? 'headline' : 'bodyValue'}
          color={isPaused ? colors.textPrimary : colors.textSecondary}
          isCentered
          isTabular={!isPaused}
          style={styles.statusText}
        >
          {describeJobStatus(job, progress)}
        </AppText>
      </View>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Logo size={32} />
          <View style={styles.fill}>
            <AppText numberOfLines={1}>{job.request.title}</AppText>
            <AppText variant="footnote" color={colors.textSecondary}>
              {getHint(job, isTimeLimited)}
            </AppText>
          </View>
          {!isPaused && <HintIcon size={18} color={colors.textSecondary} />}
        </View>
        <View style={styles.row}>
          <ProgressBar accessibilityLabel="Export progress" fraction={progressFraction} style={styles.fill} />
          <AppText variant="label" isTabular maxFontSizeMultiplier={maxFontScales.control}>
            {`${formatDuration(job.outputDurationMs * progressFraction)} of ${formatDuration(job.outputDurationMs)}`}
          </AppText>
        </View>
      </Card>
    </>
  );
}

type JobFailureProps = { state: Extract<ExportJob['state'], { status: 'failed' }> };

export function JobFailure({ state }: JobFailureProps): ReactNode {
  return (
    <View role="alert" style={styles.failure}>
      <AppText variant="title" isCentered>
        Export failed
      </AppText>
      <AppText variant="bodyValue" color={colors.textSecondary} isCentered>
        {FAILURE_MESSAGES[state.reason]}
      </AppText>
      {state.reason === 'rendering' && (
        <AppText variant="caption" color={colors.textTertiary} isCentered selectable numberOfLines={4}>
          {state.detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', gap: 2, paddingBottom: 4 },
  inlineFigures: { flexDirection: 'row', justifyContent: 'center', gap: spacing.row },
  percentSign: { lineHeight: 32 },
  statusText: { flexShrink: 1 },
  card: { gap: spacing.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  failure: { gap: spacing.card, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
