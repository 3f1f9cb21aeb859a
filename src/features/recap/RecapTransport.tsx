import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardShortcuts } from '../../components/playback/useKeyboardShortcuts';
import type { RecapView } from '../../domain/recap/recapClip';
import type { RecapEntry } from '../../domain/recap/recapEntries';
import { IconButton } from '../../ui/IconButton';
import { sizes, spacing } from '../../ui/tokens';
import { RecapExportButton } from './RecapExportButton';
import type { RecapSequence } from './useRecapSequence';

type RecapTransportProps = { entries: readonly RecapEntry[]; view: RecapView; sequence: RecapSequence };

export function RecapTransport({ entries, view, sequence }: RecapTransportProps): ReactNode {
  const { currentIndex, isPlaying, togglePlaying, pause, playAt } = sequence;
  const playPrevious = (): void => playAt(currentIndex - 1);
  const playNext = (): void => playAt(currentIndex + 1);
  useKeyboardShortcuts({ Space: togglePlaying, ArrowLeft: playPrevious, ArrowRight: playNext });

  return (
    <View style={styles.bar}>
      <IconButton
        icon={SkipBack}
        iconSize={22}
        accessibilityLabel="Previous event"
        isDisabled={currentIndex === 0}
        onPress={playPrevious}
      />
      <IconButton
        variant="light"
        icon={isPlaying ? Pause : Play}
        size={sizes.button}
        iconSize={22}
        isFilled
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        onPress={togglePlaying}
      />
      <IconButton
        icon={SkipForward}
        iconSize={22}
        accessibilityLabel="Next event"
        isDisabled={currentIndex === entries.length - 1}
        onPress={playNext}
      />
      <RecapExportButton entries={entries} view={view} onPress={pause} style={styles.exportButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.row,
    paddingRight: spacing.screen,
    paddingVertical: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  exportButton: { flex: 1, marginLeft: spacing.card },
});
