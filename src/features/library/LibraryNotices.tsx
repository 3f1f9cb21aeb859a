import { useAtomValue } from 'jotai';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActiveExportNotice } from '../../components/export/ActiveExportNotice';
import { DownloadQueueNotice } from '../../components/hub/DownloadQueueNotice';
import { ImportJobNotice } from '../../components/import/ImportJobNotice';
import { formatCount } from '../../domain/format/formatMeasurement';
import { summaryRecords } from '../../storage/library/eventSummaries';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';

/** Work in progress and problems. Each part renders nothing while it has nothing to say. */
export function LibraryNotices(): ReactNode {
  return (
    <>
      <ImportJobNotice style={styles.notice} />
      <DownloadQueueNotice style={styles.notice} />
      <ActiveExportNotice style={styles.notice} />
      <CorruptRecordsNotice />
    </>
  );
}

function CorruptRecordsNotice(): ReactNode {
  const corruptCount = useAtomValue(summaryRecords.corruptIdsAtom).length;
  const [isDismissed, setIsDismissed] = useState(false);
  if (corruptCount === 0 || isDismissed) return null;
  return (
    <Notice
      icon={FileWarning}
      title={`${formatCount(corruptCount, 'event')} can't be shown`}
      message="The saved details are damaged. No footage was deleted. Import again to restore them."
      onDismiss={() => setIsDismissed(true)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.card },
});
