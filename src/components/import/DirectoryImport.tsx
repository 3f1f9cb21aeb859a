import { useAtomValue, useStore } from 'jotai';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import FolderX from 'lucide-react-native/icons/folder-x';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, type ReactNode } from 'react';
import { formatCount } from '../../domain/format/formatMeasurement';
import { importJobAtom } from '../../storage/import/importJob';
import {
  getScanAtom,
  pickDirectoryAtom,
  rescanAtom,
  type Scan,
  type ScannedEvent,
} from '../../storage/import/scan';
import type { DirectoryKind } from '../../storage/sources/directoryRoots';
import type { ButtonProps } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { StateView } from '../../ui/StateView';
import { DecryptionSteps, ENCRYPTION_EXPLANATION } from './EncryptedClipsHelp';
import { ImportScreenFrame } from './ImportScreenFrame';
import { IMPORT_SOURCES } from './importSources';
import { ScanResults } from './ScanResults';

type DirectoryImportProps = {
  sourceKind: DirectoryKind;
  linkLabel: string;
  copyLabel?: string;
  onPlay?: (event: ScannedEvent) => void;
  /** What the screen shows before a directory is picked. */
  introduction: { title: string; message?: string; pickLabel: string; children?: ReactNode };
};

/** A whole import screen for a source that the user picks as a directory. */
export function DirectoryImport({
  sourceKind,
  introduction,
  ...resultsProps
}: DirectoryImportProps): ReactNode {
  const store = useStore();
  const scan = useAtomValue(getScanAtom(sourceKind));
  const pickDirectory = (): void => void store.set(pickDirectoryAtom, sourceKind);
  const rescanSource = (): void => void store.set(rescanAtom, sourceKind);

  // The source may have changed since the last visit. A drive is rarely still attached after a relaunch.
  useEffect(() => {
    const { status } = store.get(getScanAtom(sourceKind));
    const isOutdated = status === 'idle' ? sourceKind === 'cloud' : status !== 'scanning';
    if (isOutdated && store.get(importJobAtom) === null) void store.set(rescanAtom, sourceKind);
  }, [store, sourceKind]);

  if (scan.status !== 'failed' && scan.events.length > 0) {
    const actions = (
      <>
        <IconButton icon={RefreshCw} iconSize={20} accessibilityLabel="Scan again" onPress={rescanSource} />
        <IconButton
          icon={FolderOpen}
          iconSize={20}
          accessibilityLabel="Choose another folder"
          onPress={pickDirectory}
        />
      </>
    );
    return (
      <ImportScreenFrame source={sourceKind} actions={actions}>
        <ScanResults key={scan.rootId} scan={scan} {...resultsProps} />
      </ImportScreenFrame>
    );
  }

  const { pickLabel, ...introductionText } = introduction;
  return (
    <ImportScreenFrame source={sourceKind}>
      {scan.status === 'idle' ? (
        <StateView
          {...introductionText}
          icon={IMPORT_SOURCES[sourceKind].icon}
          actions={[{ label: pickLabel, icon: FolderOpen, onPress: pickDirectory }]}
        />
      ) : (
        <ScanWithoutEvents
          sourceKind={sourceKind}
          scan={scan}
          pickAction={{ label: 'Choose another folder', onPress: pickDirectory }}
          rescanAction={{ label: 'Scan again', onPress: rescanSource }}
        />
      )}
    </ImportScreenFrame>
  );
}

type ScanWithoutEventsProps = {
  sourceKind: DirectoryKind;
  scan: Scan;
  pickAction: ButtonProps;
  rescanAction: ButtonProps;
};

function ScanWithoutEvents({
  sourceKind,
  scan,
  pickAction,
  rescanAction,
}: ScanWithoutEventsProps): ReactNode {
  const name = scan.sourceName ? `“${scan.sourceName}”` : 'this folder';
  if (scan.status === 'scanning') {
    return (
      <StateView
        isLoading
        title="Looking for footage…"
        message={`Searching ${name}.`}
        actions={[{ ...pickAction, variant: 'plain' }]}
      />
    );
  }
  if (scan.errorCode === 'sourceUnavailable' || scan.errorCode === 'notFound') {
    const text =
      sourceKind === 'drive'
        ? { title: "The drive isn't connected", message: `Plug in ${name}, then scan again.` }
        : {
            title: "The folder isn't available",
            message: `Check your connection and that ${name} still exists, then scan again.`,
          };
    return (
      <StateView {...text} icon={IMPORT_SOURCES[sourceKind].icon} actions={[rescanAction, pickAction]} />
    );
  }
  if (scan.errorCode === 'accessDenied') {
    return (
      <StateView
        icon={FolderLock}
        title="This folder can't be read"
        message={`The app has no access to ${name}. Choose it again to allow access.`}
        actions={[{ ...pickAction, label: 'Choose the folder again' }]}
      />
    );
  }
  if (scan.status === 'failed' || (scan.unreadableDirectoryCount > 0 && scan.encryptedClipCount === 0)) {
    return (
      <StateView
        icon={FolderX}
        title="This folder can't be read"
        message={`The phone couldn't list the files in ${name}. Reconnect it, or check it on a computer.`}
        actions={[pickAction, rescanAction]}
      />
    );
  }
  if (scan.encryptedClipCount > 0) {
    return (
      <StateView
        icon={Lock}
        title={formatCount(scan.encryptedClipCount, 'encrypted clip')}
        message={ENCRYPTION_EXPLANATION}
        actions={[rescanAction, pickAction]}
      >
        <DecryptionSteps />
      </StateView>
    );
  }
  return (
    <StateView
      icon={FolderSearch}
      title="No dashcam footage here"
      message={`There are no dashcam clips in ${name}. Choose the drive itself, its TeslaCam folder, or a copy of that folder.`}
      actions={[pickAction, rescanAction]}
    />
  );
}
