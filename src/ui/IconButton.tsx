import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import type { Icon } from './icon';
import { sizes } from './tokens';

const VARIANT_COLORS = {
  plain: { backgroundColor: 'transparent', color: colors.textPrimary },
  surface: { backgroundColor: colors.surface, color: colors.textPrimary },
  raised: { backgroundColor: colors.surfaceRaised, color: colors.textPrimary },
  onVideo: { backgroundColor: colors.badgeBackground, color: colors.textPrimary },
  light: { backgroundColor: colors.textPrimary, color: colors.background },
  accent: { backgroundColor: colors.accent, color: colors.onAccent },
} as const;

type IconButtonProps = {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  iconSize?: number;
  /** Draws the icon in the accent color. */
  isActive?: boolean;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon: ButtonIcon,
  variant = 'plain',
  size = sizes.touchTarget,
  iconSize = variant === 'plain' ? 24 : 20,
  isActive = false,
  isFilled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { backgroundColor, color } = VARIANT_COLORS[variant];
  const iconColor = isActive ? colors.accent : color;
  return (
    <AppPressable
      {...pressableProps}
      feedback={variant === 'plain' ? 'fade' : 'scale'}
      style={[styles.button, { width: size, height: size, borderRadius: size / 2, backgroundColor }, style]}
    >
      <ButtonIcon size={iconSize} color={iconColor} fill={isFilled ? iconColor : 'none'} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
