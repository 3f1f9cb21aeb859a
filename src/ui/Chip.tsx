import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import type { Icon } from './icon';
import { maxFontScales, sizes, spacing } from './tokens';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: Icon;
  dotColor?: string;
  /** Makes the chip a checkbox. */
  isSelected?: boolean;
  /** Adds the chevron of a chip that opens a list of options. */
  hasMenu?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  icon: ChipIcon,
  dotColor,
  isSelected,
  hasMenu = false,
  accessibilityLabel = label,
  ...pressableProps
}: ChipProps): ReactNode {
  const color = isSelected ? colors.onAccent : colors.textPrimary;
  return (
    <AppPressable
      {...pressableProps}
      accessibilityLabel={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {ChipIcon && <ChipIcon size={15} color={color} />}
        {dotColor && <ColorDot color={isSelected ? color : dotColor} size={8} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && <ChevronDown size={15} color={isSelected ? color : colors.textSecondary} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    height: sizes.chip,
    minWidth: sizes.touchTarget,
    borderRadius: sizes.chip / 2,
    paddingHorizontal: spacing.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
