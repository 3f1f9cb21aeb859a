import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { eventSummariesAtom } from '../../storage/library/eventSummaries';
import { Screen } from '../../ui/Screen';
import { layout, spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { EmptyLibrary } from './EmptyLibrary';
import { EventList } from './EventList';
import { LibraryActions } from './LibraryActions';
import { LibrarySearchBar } from './LibrarySearchBar';
import { LibraryTabs } from './LibraryTabs';
import { LibraryTitleBar } from './LibraryTitleBar';

const MIN_COLUMN_WIDTH = 360;
const MIN_HERO_WINDOW_HEIGHT = 700;

const isLibraryEmptyAtom = atom((get) => get(eventSummariesAtom).length === 0);

export function LibraryScreen(): ReactNode {
  const windowClass = useWindowClass();
  if (useAtomValue(isLibraryEmptyAtom)) return <EmptyLibrary />;
  return windowClass === 'phoneLandscape' ? <TwoPaneLibrary /> : <StackedLibrary />;
}

function StackedLibrary(): ReactNode {
  const { width, height } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH));
  const isGrid = columnCount > 1;
  const header = (
    <View style={styles.header}>
      <LibraryTitleBar />
      <View style={[styles.controls, isGrid && styles.controlRow]}>
        <LibraryTabs style={isGrid && styles.fill} />
        <LibrarySearchBar style={isGrid && styles.fill} />
      </View>
    </View>
  );
  const footer = (
    <View style={styles.actions}>
      <LibraryActions />
    </View>
  );
  return (
    <Screen isFullWidth isKeyboardIgnored header={header} footer={footer}>
      <EventList columnCount={columnCount} hasHero={height >= MIN_HERO_WINDOW_HEIGHT} />
    </Screen>
  );
}

/** A phone in landscape has no height to spare, so the controls go beside the list. */
function TwoPaneLibrary(): ReactNode {
  return (
    <Screen isFullWidth isKeyboardIgnored contentStyle={styles.panes}>
      <View style={styles.controlPane}>
        <LibraryTitleBar />
        <LibraryTabs />
        <LibrarySearchBar />
        <View style={styles.fill} />
        <LibraryActions />
      </View>
      <View style={styles.listPane}>
        <EventList />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: spacing.card,
    gap: spacing.card,
  },
  controls: { gap: spacing.card },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.screen },
  actions: { width: '100%', maxWidth: layout.sheetWidth, alignSelf: 'center' },
  panes: { flexDirection: 'row' },
  listPane: { flex: 1, paddingTop: spacing.card },
  controlPane: {
    width: layout.sidebarWidth,
    paddingLeft: spacing.screen,
    paddingVertical: spacing.row,
    gap: spacing.card,
  },
});
