import { atom, useAtomValue, useStore } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sumBy } from '../../domain/collections/sumBy';
import { formatCount } from '../../domain/format/formatMeasurement';
import { formatDuration } from '../../domain/format/formatTime';
import { DEFAULT_RECAP_VIEW } from '../../domain/recap/recapClip';
import {
  filterRecapEntries,
  getDefaultRecapFilter,
  toRecapEntries,
  type RecapEntry,
  type RecapFilter,
} from '../../domain/recap/recapEntries';
import { useAppNavigation } from '../../navigation/routes';
import { currentLocalMsAtom } from '../../storage/currentTime';
import { libraryEntriesAtom } from '../../storage/library/libraryView';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { StateView } from '../../ui/StateView';
import { radius, spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { RecapEventHeading } from './RecapEventHeading';
import { RecapEventList } from './RecapEventList';
import { RecapSettingsBar, type RecapSheet } from './RecapSettingsBar';
import { RecapStage } from './RecapStage';
import { RecapTimeStrip } from './RecapTimeStrip';
import { RecapTransport } from './RecapTransport';
import { useRecapSequence } from './useRecapSequence';

const MIN_TIME_STRIP_WINDOW_HEIGHT = 780;

const allRecapEntriesAtom = atom((get) => toRecapEntries(get(libraryEntriesAtom).sentry));

function formatRecapLength(entries: readonly RecapEntry[], windowMs: number): string {
  const durationMs = sumBy(entries, (entry) => Math.min(entry.summary.durationMs, windowMs));
  const durationText =
    durationMs < 60_000 ? formatCount(Math.round(durationMs / 1000), 'second') : formatDuration(durationMs);
  return `${formatCount(entries.length, 'event')} · ${durationText}`;
}

export function RecapScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const { height } = useWindowDimensions();
  const isSideBySide = useWindowClass() !== 'phonePortrait';
  const allEntries = useAtomValue(allRecapEntriesAtom);
  // The time range counts from the opening of the recap, so that no event leaves it during playback.
  const [openedLocalMs] = useState(() => store.get(currentLocalMsAtom));
  const [filter, setFilter] = useState(() => getDefaultRecapFilter(allEntries, openedLocalMs));
  const [view, setView] = useState(DEFAULT_RECAP_VIEW);
  const entries = useMemo(
    () => filterRecapEntries(allEntries, filter, openedLocalMs),
    [allEntries, filter, openedLocalMs],
  );
  const [openSheet, setOpenSheet] = useState<RecapSheet | null>(null);
  const sequence = useRecapSequence(entries, openSheet !== null);
  const currentEntry = entries[sequence.currentIndex];

  function changeFilter(nextFilter: RecapFilter): void {
    setFilter(nextFilter);
    sequence.restart();
  }

  function openEvent(eventId: string, initialEventTimeMs?: number): void {
    sequence.pause();
    navigation.push('Player', { eventId, initialEventTimeMs });
  }

  const header = (
    <NavigationBar
      leading="close"
      title="Sentry recap"
      subtitle={currentEntry && formatRecapLength(entries, view.windowMs)}
    />
  );
  if (allEntries.length === 0) {
    return (
      <Screen header={header}>
        <StateView
          icon={ShieldAlert}
          title="No Sentry events"
          message="Import them from the car's drive to see a recap."
          actions={[{ label: 'Import', onPress: () => navigation.replace('DriveImport') }]}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isFullWidth contentStyle={isSideBySide && styles.columns}>
      {currentEntry && (
        <View style={isSideBySide && styles.videoColumn}>
          <RecapStage
            entries={entries}
            view={view}
            sequence={sequence}
            onOpen={openEvent}
            style={[styles.stage, isSideBySide && styles.columnStage]}
          />
          <RecapEventHeading entry={currentEntry} />
        </View>
      )}
      <View style={isSideBySide && currentEntry ? styles.listColumn : styles.fill}>
        <RecapSettingsBar
          allEntries={allEntries}
          filter={filter}
          view={view}
          onFilterChange={changeFilter}
          onViewChange={setView}
          openSheet={openSheet}
          onOpenSheetChange={setOpenSheet}
        />
        {currentEntry ? (
          <>
            {height >= MIN_TIME_STRIP_WINDOW_HEIGHT && (
              <RecapTimeStrip
                entries={entries}
                currentEntry={currentEntry}
                dates={filter.dates}
                openedLocalMs={openedLocalMs}
              />
            )}
            <RecapEventList
              entries={entries}
              heldCamera={view.camera}
              sequence={sequence}
              onOpen={openEvent}
            />
            <RecapTransport entries={entries} view={view} sequence={sequence} />
          </>
        ) : (
          <StateView
            icon={SearchX}
            title="No matching events"
            message="Try a longer time range or another reason."
            actions={[
              {
                label: 'Show the newest events',
                onPress: () => changeFilter(getDefaultRecapFilter(allEntries, openedLocalMs)),
              },
            ]}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  videoColumn: { flex: 1, paddingLeft: spacing.screen, paddingTop: 4 },
  listColumn: { width: '50%', maxWidth: 400 },
  stage: { width: '100%', aspectRatio: 1448 / 938 },
  columnStage: { flexShrink: 1, borderRadius: radius.card },
});
