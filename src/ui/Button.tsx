import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { maxFontScales, sizes, spacing } from './tokens';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.surfaceRaised, color: colors.textPrimary },
  onSheet: { backgroundColor: colors.track, color: colors.textPrimary },
  plain: { backgroundColor: 'transparent', color: colors.textPrimary },
  link: { backgroundColor: 'transparent', color: colors.accent },
  destructive: { backgroundColor: colors.alert, color: colors.onAlert },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: Icon;
  /** 44 points high instead of 52. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const isTextOnly = variant === 'plain' || variant === 'link';
  const { backgroundColor, color } = VARIANT_COLORS[isDisabled && !isTextOnly ? 'onSheet' : variant];
  return (
    <AppPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      feedback={isTextOnly ? 'fade' : 'scale'}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        (isCompact || isTextOnly) && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : ButtonIcon && <ButtonIcon size={20} color={color} />}
      <AppText
        variant={isCompact || isTextOnly ? 'body' : 'headline'}
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: sizes.button / 2,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.card,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.screen },
  link: { paddingHorizontal: 0, minWidth: sizes.touchTarget },
  label: { flexShrink: 1 },
});
