import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../domain/overlay/colors';
import { layout, spacing } from '../../ui/tokens';
import { EventList } from './EventList';
import { LibraryActions } from './LibraryActions';
import { LibrarySearchBar } from './LibrarySearchBar';
import { LibraryTabs } from './LibraryTabs';
import { LibraryTitleBar } from './LibraryTitleBar';

/** The library as a full-height column beside the player. It applies the top, left and bottom insets. */
export function LibrarySidebar({ selectedEventId }: { selectedEventId?: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="complementary"
      aria-label="Library"
      style={[
        styles.sidebar,
        { marginTop: insets.top, marginLeft: insets.left, marginBottom: insets.bottom },
      ]}
    >
      <View style={styles.controls}>
        <LibraryTitleBar />
        <LibraryTabs />
        <LibrarySearchBar />
      </View>
      <View style={styles.list}>
        <EventList cardSize="narrow" currentEventId={selectedEventId} />
      </View>
      <View style={styles.controls}>
        <LibraryActions isSecondary />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: layout.sidebarWidth, borderRightWidth: 1, borderRightColor: colors.divider },
  controls: { paddingHorizontal: spacing.screen, paddingTop: spacing.card, gap: spacing.card },
  list: { flex: 1, marginTop: spacing.card },
});
