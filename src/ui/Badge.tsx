import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import type { Icon } from './icon';
import { sizes } from './tokens';

const VARIANT_COLORS = {
  onVideo: { backgroundColor: colors.badgeBackground, color: colors.textPrimary },
  neutral: { backgroundColor: colors.track, color: colors.textPrimary },
  light: { backgroundColor: colors.textPrimary, color: colors.background },
  accent: { backgroundColor: colors.accent, color: colors.onAccent },
  alert: { backgroundColor: colors.alert, color: colors.onAlert },
  assist: { backgroundColor: colors.badgeBackground, color: colors.assistText },
} as const;

type BadgeProps = {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: Icon;
  dotColor?: string;
  style?: StyleProp<ViewStyle>;
};

export function Badge({
  label,
  variant = 'onVideo',
  icon: BadgeIcon,
  dotColor,
  style,
}: BadgeProps): ReactNode {
  const { backgroundColor, color } = VARIANT_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {BadgeIcon && <BadgeIcon size={12} color={color} />}
      {dotColor && <ColorDot color={dotColor} />}
      <AppText variant="badge" color={color} isTabular numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: sizes.badge,
    borderRadius: sizes.badge / 2,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
