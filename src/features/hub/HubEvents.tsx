import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DownloadQueueNotice } from '../../components/hub/DownloadQueueNotice';
import { EncryptedClipsNotice } from '../../components/import/EncryptedClipsHelp';
import { ScanResults } from '../../components/import/ScanResults';
import { usePlayScannedEvent } from '../../components/library/usePlayScannedEvent';
import { enqueueDownloadsAtom } from '../../storage/hub/downloadQueue';
import { queuedKeysAtom } from '../../storage/hub/downloadRecords';
import { hubRecords } from '../../storage/hub/savedHubs';
import { clearScanAtom, rescanAtom, type Scan } from '../../storage/import/scan';
import { StateView } from '../../ui/StateView';
import { spacing } from '../../ui/tokens';
import { HubProblemView, type HubProblem } from './HubProblemView';
import type { HubFormTarget } from './useHubForm';

type HubEventsProps = {
  hubId: string;
  scan: Scan;
  onOpenForm: (target: HubFormTarget) => void;
  onOpenHelp: () => void;
};

function getProblem({ status, errorCode, unreadableDirectoryCount }: Scan): HubProblem {
  if (errorCode === 'accessDenied') return 'wrongPassword';
  if (errorCode === 'sourceUnavailable') return 'unreachable';
  return status === 'failed' || unreadableDirectoryCount > 0 ? 'invalidReply' : 'empty';
}

/** The events of the chosen hub, or the reason that there are none. */
export function HubEvents({ hubId, scan, onOpenForm, onOpenHelp }: HubEventsProps): ReactNode {
  const hub = useAtomValue(hubRecords.getRecordAtom(hubId));
  const queuedKeys = useAtomValue(queuedKeysAtom);
  const enqueueDownloads = useSetAtom(enqueueDownloadsAtom);
  const rescanSource = useSetAtom(rescanAtom);
  const clearScan = useSetAtom(clearScanAtom);
  const playEvent = usePlayScannedEvent();
  const otherHubAction = { label: 'Choose another hub', onPress: () => clearScan('hub') };

  if (scan.status !== 'failed' && scan.events.length > 0) {
    return (
      <ScanResults
        key={hubId}
        scan={scan}
        linkLabel="Watch from hub"
        copyLabel="Download"
        queuedKeys={queuedKeys}
        onCopy={enqueueDownloads}
        onPlay={playEvent}
        header={<DownloadQueueNotice style={styles.notice} />}
      />
    );
  }
  if (scan.status === 'scanning') {
    const message = `Asking “${scan.sourceName}” for its events.`;
    return (
      <StateView
        isLoading
        title="Looking for footage…"
        message={message}
        actions={[{ ...otherHubAction, variant: 'plain' }]}
      />
    );
  }

  const problem = getProblem(scan);
  const enterPassword = (): void =>
    onOpenForm({ hubId, url: hub?.url, name: hub?.name, failure: 'passwordRequired' });
  const actions = [
    ...(problem === 'wrongPassword' ? [{ label: 'Enter password', onPress: enterPassword }] : []),
    { label: 'Retry', onPress: () => void rescanSource('hub') },
    otherHubAction,
    { label: 'Setup help', onPress: onOpenHelp },
  ];
  if (problem === 'empty' && scan.encryptedClipCount > 0) {
    return (
      <StateView title="No footage that can be played" actions={actions}>
        <EncryptedClipsNotice clipCount={scan.encryptedClipCount} />
      </StateView>
    );
  }
  return <HubProblemView problem={problem} actions={actions} />;
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.row },
});
