import { usePreventRemove } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFileName } from '../../domain/files/filePath';
import { formatByteSize, formatCount } from '../../domain/format/formatMeasurement';
import { colors } from '../../domain/overlay/colors';
import type { EvidencePackage } from '../../storage/evidence/createEvidencePackage';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { NavigationBar } from '../../ui/NavigationBar';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { spacing } from '../../ui/tokens';
import { describeEvidenceFailure, STEP_LABELS } from './describeEvidence';
import type { EvidenceJobState } from './useEvidenceJob';

type EvidenceStatusProps = {
  state: Exclude<EvidenceJobState, { status: 'idle' }>;
  onShare: () => void;
  onRetry: () => void;
  onReset: () => void;
};

/** Above this, common mail services refuse an attachment. */
const MAX_EMAIL_BYTES = 18e6;

function PackageDetails({ path, sizeBytes, clipCount, missingFileCount }: EvidencePackage): ReactNode {
  return (
    <ListSection>
      <ListRow
        icon={FileArchive}
        title={`${formatByteSize(sizeBytes)} · ${formatCount(clipCount, 'original clip')}`}
        subtitle={getFileName(path)}
      />
      {missingFileCount > 0 && (
        <ListRow
          icon={TriangleAlert}
          title={`${formatCount(missingFileCount, 'file')} left out`}
          subtitle="No longer on the source. The summary says so too."
        />
      )}
    </ListSection>
  );
}

function StatusView({ state, onShare, onRetry, onReset }: EvidenceStatusProps): ReactNode {
  const changeAction = { label: 'Change selection', onPress: onReset };
  if (state.status === 'running') {
    return (
      <StateView
        isLoading
        title="Creating the ZIP file"
        message="Keep the app open until it's ready."
        actions={[{ label: 'Cancel', variant: 'secondary', onPress: onReset }]}
      >
        <View style={styles.progress}>
          <ProgressBar accessibilityLabel="Evidence progress" fraction={state.progressFraction} />
          <View style={styles.progressText}>
            <AppText variant="footnote" color={colors.textSecondary} style={styles.step}>
              {STEP_LABELS[state.step]}
            </AppText>
            <AppText
              aria-hidden
              variant="label"
              isTabular
            >{`${Math.floor(state.progressFraction * 100)}%`}</AppText>
          </View>
        </View>
      </StateView>
    );
  }
  if (state.status === 'failed') {
    const actions = [{ label: 'Try again', onPress: onRetry }, changeAction];
    return <StateView icon={TriangleAlert} {...describeEvidenceFailure(state)} actions={actions} />;
  }
  const sizeAdvice =
    state.evidencePackage.sizeBytes > MAX_EMAIL_BYTES
      ? " It's too large for most email, so save it to a cloud folder and send the link."
      : '';
  return (
    <StateView
      icon={ShieldCheck}
      title="Ready to share"
      message={`Tell the recipient to open summary.html first.${sizeAdvice}`}
      actions={[{ label: 'Share ZIP file', icon: Share, onPress: onShare }, changeAction]}
    >
      <PackageDetails {...state.evidencePackage} />
    </StateView>
  );
}

/** The progress or the outcome. Going back from an unfinished package returns to the selection. */
export function EvidenceStatus(props: EvidenceStatusProps): ReactNode {
  const isReady = props.state.status === 'ready';
  usePreventRemove(!isReady, props.onReset);
  return (
    <Screen
      isFullWidth
      header={<NavigationBar title="Share evidence" leading={isReady ? 'close' : 'back'} />}
    >
      <StatusView {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.card },
  progressText: { flexDirection: 'row', gap: spacing.row },
  step: { flex: 1 },
});
