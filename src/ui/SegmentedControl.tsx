import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { maxFontScales, sizes, spacing } from './tokens';

type SegmentOption<Value> = { value: Value; label: string; icon?: Icon; isDisabled?: boolean };

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Uses the screen's color as the track, for a control on a card or sheet. */
  isOnSurface?: boolean;
  /** The options switch views instead of setting a value. */
  isTabList?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isOnSurface = false,
  isTabList = false,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={[styles.track, isOnSurface && styles.trackOnSurface, style]}
    >
      {options.map(({ value: optionValue, label, icon: OptionIcon, isDisabled }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? colors.textPrimary : colors.textSecondary;
        return (
          <AppPressable
            key={label}
            accessibilityLabel={label}
            {...(isTabList
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            isDisabled={isDisabled}
            onPress={() => onChange(optionValue)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {OptionIcon && <OptionIcon size={15} color={color} />}
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.control}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: sizes.touchTarget / 2,
    paddingHorizontal: 3,
    backgroundColor: colors.surface,
  },
  trackOnSurface: { backgroundColor: colors.background },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingVertical: 3,
  },
  segment: {
    flex: 1,
    borderRadius: sizes.touchTarget / 2,
    paddingHorizontal: spacing.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.track },
  label: { flexShrink: 1 },
});
