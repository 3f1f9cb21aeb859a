import { atom, useAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { Button } from './Button';
import { toastAtom } from './toast';
import { layout, motion, radius, sizes, spacing } from './tokens';

const CONFIRMATION_DURATION_MS = 3_000;
const ATTENTION_DURATION_MS = 7_000;

// Sheets and dialogs cover the app's root view, so each mounts its own host. The newest one shows the toast.
const mountedHostIdsAtom = atom<string[]>([]);

export function ToastHost(): ReactNode {
  const hostId = useId();
  const [hostIds, setHostIds] = useAtom(mountedHostIdsAtom);

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  return hostIds.at(-1) === hostId && <CurrentToast />;
}

function CurrentToast(): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError || toast.action ? ATTENTION_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View style={[styles.host, { top: insets.top + sizes.button }]}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(motion.toggleMs)}
        style={[styles.toast, !action && styles.passive]}
      >
        <View>
          {isError ? (
            <CircleAlert size={20} color={colors.textPrimary} />
          ) : (
            <CircleCheck size={20} color={colors.accent} />
          )}
        </View>
        <AppText style={styles.message}>{message}</AppText>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: layout.sheetWidth,
    borderRadius: radius.card,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    backgroundColor: colors.track,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.row },
});
