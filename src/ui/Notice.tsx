import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Icon } from './icon';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { radius, sizes, spacing } from './tokens';
import { useIsLargeText } from './useIsLargeText';

type NoticeProps = {
  icon: Icon;
  title: string;
  message?: string;
  /** 0 to 1. */
  progressFraction?: number;
  /** Makes the whole notice a button, which then takes neither `action` nor `onDismiss`. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Uses the raised surface color, for a notice on a sheet. */
  isOnSurface?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Notice({
  icon: NoticeIcon,
  title,
  message,
  progressFraction,
  onPress,
  action,
  onDismiss,
  isOnSurface = false,
  style,
}: NoticeProps): ReactNode {
  const isLargeText = useIsLargeText();
  const noticeStyle = [styles.notice, isOnSurface && styles.noticeOnSurface, style];
  const content = (
    <>
      {!isLargeText && (
        <View style={[styles.symbol, isOnSurface && styles.symbolOnSurface]}>
          <NoticeIcon size={20} color={colors.textPrimary} />
        </View>
      )}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {!!message && (
          <AppText variant="footnote" color={colors.textSecondary}>
            {message}
          </AppText>
        )}
        {progressFraction !== undefined && (
          <ProgressBar accessibilityLabel={title} fraction={progressFraction} style={styles.progress} />
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <AppPressable
        accessibilityLabel={message ? `${title}. ${message}` : title}
        onPress={onPress}
        style={noticeStyle}
      >
        {content}
        <ChevronRight size={18} color={colors.textSecondary} />
      </AppPressable>
    );
  }
  return (
    <View aria-live="polite" style={noticeStyle}>
      {content}
      {action && <Button variant="link" {...action} />}
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          accessibilityLabel="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.card,
    padding: spacing.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    backgroundColor: colors.surface,
  },
  noticeOnSurface: { backgroundColor: colors.surfaceRaised },
  symbol: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  symbolOnSurface: { backgroundColor: colors.track },
  text: { flex: 1 },
  progress: { marginTop: 6 },
  dismiss: { marginHorizontal: -spacing.card },
});
