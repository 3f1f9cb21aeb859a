import { useSetAtom } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import {
  cancelImportAtom,
  dismissImportAtom,
  retryImportAtom,
  type ImportJob,
} from '../../storage/import/importJob';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { useRunAction } from '../../ui/toast';
import { radius, spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { describeImportJob, getImportFraction, hasImportProblems } from './describeImportJob';
import { ImportProblemList } from './ImportProblemList';

const DOUBLE_TAP_INTERVAL_MS = 500;

type ImportJobPanelProps = {
  job: ImportJob;
  /** For a sheet, which shows the job's title as its own. */
  isTitleHidden?: boolean;
  onShowLibrary: () => void;
};

/** The progress or outcome of an import, for a footer or a sheet. */
export function ImportJobPanel({
  job,
  isTitleHidden = false,
  onShowLibrary,
}: ImportJobPanelProps): ReactNode {
  const retryImport = useSetAtom(retryImportAtom);
  const dismissImport = useSetAtom(dismissImportAtom);
  const runAction = useRunAction();
  const { title, message } = describeImportJob(job);
  const isLandscape = useWindowClass() === 'phoneLandscape';
  const isRunning = job.status === 'running';

  return (
    <>
      <View style={styles.summary}>
        {!isTitleHidden && (
          <AppText role="heading" aria-live="polite" variant="title">
            {title}
          </AppText>
        )}
        {isRunning && <ProgressBar accessibilityLabel="Import progress" fraction={getImportFraction(job)} />}
        <AppText
          variant={isRunning ? 'footnote' : 'bodyValue'}
          color={colors.textSecondary}
          isTabular={isRunning}
        >
          {message}
        </AppText>
      </View>
      {!isRunning && hasImportProblems(job) && (
        <ScrollView
          nestedScrollEnabled
          indicatorStyle="white"
          style={[styles.problems, isLandscape && styles.lowProblems]}
        >
          <ImportProblemList job={job} />
        </ScrollView>
      )}
      {isRunning && <CancelButton />}
      {job.status === 'completed' && <Button label="Go to library" onPress={onShowLibrary} />}
      {(job.status === 'failed' || job.status === 'cancelled') && (
        <ButtonRow>
          <Button variant="onSheet" label="Not now" onPress={() => dismissImport()} />
          <Button
            label="Continue"
            onPress={() => void runAction(retryImport, "Couldn't continue the import.")}
          />
        </ButtonRow>
      )}
    </>
  );
}

/** It replaces the button that started the import, so the second tap of a double tap would land on it. */
function CancelButton(): ReactNode {
  const cancelImport = useSetAtom(cancelImportAtom);
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button variant="onSheet" label="Cancel" isDisabled={!isEnabled} onPress={() => cancelImport()} />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.card },
  lowProblems: { maxHeight: 140 },
  problems: { flexGrow: 0, maxHeight: 260, borderRadius: radius.card },
});
