import { FlashList } from '@shopify/flash-list';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { importJobAtom } from '../../storage/import/importJob';
import type { Scan, ScannedEvent } from '../../storage/import/scan';
import { importScannedEventsAtom } from '../../storage/import/startImport';
import { useRunAction } from '../../ui/toast';
import { MAX_RECYCLED_ROW_COUNT, spacing } from '../../ui/tokens';
import { ImportFooter } from './ImportFooter';
import { ImportJobPanel } from './ImportJobPanel';
import { ScanHeader } from './ScanHeader';
import { ScannedEventRow } from './ScannedEventRow';
import { SelectionSummary } from './SelectionSummary';
import { useFinishImport } from './useFinishImport';
import { useScanSelection } from './useScanSelection';

type ScanResultsProps = {
  scan: Scan;
  linkLabel: string;
  copyLabel?: string;
  /** Replaces the import job as the way to copy, for a source with its own queue. */
  onCopy?: (events: ScannedEvent[]) => unknown;
  /** Events in the source's own queue, which cannot be selected. */
  queuedKeys?: ReadonlySet<string>;
  /** Gives each row a play button. Such a source is browsed, so nothing is selected at first. */
  onPlay?: (event: ScannedEvent) => void;
  /** Shown above the heading. */
  header?: ReactNode;
};

const hasImportJobAtom = atom((get) => get(importJobAtom) !== null);

/** The events of a scan with their checkboxes, and the footer that imports them. */
export function ScanResults({
  scan,
  linkLabel,
  copyLabel = 'Copy to phone',
  onCopy,
  queuedKeys,
  onPlay,
  header,
}: ScanResultsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasImportJob = useAtomValue(hasImportJobAtom);
  const importScannedEvents = useSetAtom(importScannedEventsAtom);
  const runAction = useRunAction();
  const selection = useScanSelection(scan.events, !onPlay, queuedKeys);
  const { selectedEvents } = selection;

  const importSelection = (mode: 'copy' | 'link'): unknown =>
    mode === 'copy' && onCopy ? onCopy(selectedEvents) : importScannedEvents(selectedEvents, mode);

  const list = (
    <FlashList
      data={scan.events}
      keyExtractor={(event) => event.key}
      maintainVisibleContentPosition={{ disabled: true }}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      indicatorStyle="white"
      contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <>
          {header}
          <ScanHeader scan={scan} selection={selection} isLocked={hasImportJob} />
        </>
      }
      renderItem={({ item: event, index }) => (
        <ScannedEventRow
          event={event}
          isChecked={selection.isSelected(event)}
          isQueued={queuedKeys?.has(event.key) ?? false}
          isFirst={index === 0}
          isLast={index === scan.events.length - 1}
          onToggle={hasImportJob ? undefined : selection.toggleEvent}
          onPlay={onPlay}
        />
      )}
    />
  );

  return (
    <ImportFooter content={list}>
      {hasImportJob ? (
        <CurrentImportJob />
      ) : (
        selection.selectableEvents.length > 0 && (
          <SelectionSummary
            events={selectedEvents}
            linkLabel={linkLabel}
            copyLabel={copyLabel}
            isDisabled={scan.status === 'scanning'}
            onImport={(mode) =>
              void runAction(() => importSelection(mode), "Couldn't start the import. Try again.")
            }
          />
        )
      )}
    </ImportFooter>
  );
}

/** Subscribes to the job's progress, so that the list does not. */
function CurrentImportJob(): ReactNode {
  const job = useAtomValue(importJobAtom);
  const finishImport = useFinishImport('importScreen');
  return job && <ImportJobPanel job={job} onShowLibrary={finishImport} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
});
