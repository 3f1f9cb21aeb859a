import { useRoute } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { LibrarySidebar } from '../features/library/LibrarySidebar';
import { PlayerScreen } from '../features/player/PlayerScreen';
import { isPlayerFullscreenAtom, useLibrarySidebar } from './librarySidebar';
import type { ScreenProps } from './routes';

/** The player keeps its position in the tree when the sidebar appears, so resizing does not remount it. */
export function PlayerWithLibrary(): ReactNode {
  const { params } = useRoute<ScreenProps<'Player'>['route']>();
  const insets = useSafeAreaInsets();
  const isFullscreen = useAtomValue(isPlayerFullscreenAtom);
  const hasSidebar = useLibrarySidebar().isVisible && !isFullscreen;
  return (
    <View style={styles.columns}>
      {hasSidebar && <LibrarySidebar selectedEventId={params.eventId} />}
      <SafeAreaInsetsContext value={hasSidebar ? { ...insets, left: 0 } : insets}>
        <View style={styles.player}>
          <PlayerScreen />
        </View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  player: { flex: 1 },
});
