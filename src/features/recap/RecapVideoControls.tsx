import { LinearGradient } from 'expo-linear-gradient';
import { useAtomValue, useSetAtom } from 'jotai';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { applyOpacity, cameraColors, colors } from '../../domain/overlay/colors';
import { CAMERA_LABELS, type Camera } from '../../domain/recording/camera';
import { getReviewStateAtom, setReviewStateAtom } from '../../storage/library/reviewState';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { useRunAction } from '../../ui/toast';
import { spacing } from '../../ui/tokens';

export const VIDEO_BADGE_TOP = 22;
export const VIDEO_LABELS_HEIGHT = 44;

/** Keeps the progress bar visible over a bright sky. */
const SHADE_COLORS = [applyOpacity(colors.background, 0.7), applyOpacity(colors.background, 0)] as const;

type RecapVideoControlsProps = {
  eventId: string;
  camera: Camera;
  onSkip: (offset: -1 | 1) => void;
  onOpen: () => void;
};

/** A tap on the left third goes back and any other tap skips. The transport buttons do both for screen readers. */
export function RecapVideoControls({ eventId, camera, onSkip, onOpen }: RecapVideoControlsProps): ReactNode {
  const { isStarred } = useAtomValue(getReviewStateAtom(eventId));
  const setReviewState = useSetAtom(setReviewStateAtom);
  const runAction = useRunAction();
  return (
    <View style={styles.controls}>
      <LinearGradient colors={SHADE_COLORS} style={styles.shade} />
      <Pressable accessible={false} tabIndex={-1} onPress={() => onSkip(-1)} style={styles.backArea} />
      <Pressable accessible={false} tabIndex={-1} onPress={() => onSkip(1)} style={styles.skipArea} />
      <Badge label={CAMERA_LABELS[camera]} dotColor={cameraColors[camera]} style={styles.camera} />
      <View style={styles.buttons}>
        <IconButton
          variant="onVideo"
          icon={Star}
          isActive={isStarred}
          isFilled={isStarred}
          accessibilityLabel={isStarred ? 'Remove star' : 'Star'}
          onPress={() => void runAction(() => setReviewState([eventId], { isStarred: !isStarred }))}
        />
        <IconButton
          variant="onVideo"
          icon={LayoutGrid}
          accessibilityLabel="Open this moment"
          onPress={onOpen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', inset: 0, flexDirection: 'row' },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, height: VIDEO_LABELS_HEIGHT },
  backArea: { flex: 1 },
  skipArea: { flex: 2 },
  camera: { position: 'absolute', top: VIDEO_BADGE_TOP, left: spacing.row },
  buttons: {
    position: 'absolute',
    right: spacing.card,
    bottom: spacing.card,
    flexDirection: 'row',
    gap: spacing.card,
  },
});
