import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Checkbox } from './Checkbox';
import type { Icon } from './icon';
import { spacing } from './tokens';
import { useIsLargeText } from './useIsLargeText';

type ListRowProps = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: Icon;
  leading?: ReactNode;
  /** A control such as a switch. A row that has one takes no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** What a press does: `link` shows a chevron, and `radio` and `checkbox` show `isChecked`. */
  type?: 'link' | 'action' | 'destructive' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon: RowIcon,
  leading,
  trailing,
  onPress,
  type = 'link',
  isChecked = false,
  isDisabled,
}: ListRowProps): ReactNode {
  const isDestructive = type === 'destructive';
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const valueText = !!value && (
    <AppText
      variant="bodyValue"
      color={colors.textSecondary}
      numberOfLines={isLargeText ? undefined : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      {RowIcon && <RowIcon size={20} color={isDestructive ? colors.alert : colors.textSecondary} />}
      <View style={[styles.text, isLargeText && styles.largeText]}>
        <AppText color={isDestructive ? colors.alert : colors.textPrimary}>{title}</AppText>
        {!!subtitle && (
          <AppText variant="footnote" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;

  return (
    <AppPressable
      accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
      {...((type === 'radio' || type === 'checkbox') && { role: type, 'aria-checked': isChecked })}
      feedback="fade"
      isDisabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
      {type === 'link' && <ChevronRight size={18} color={colors.textSecondary} style={styles.chevron} />}
      {type === 'radio' && isChecked && <Check size={20} color={colors.accent} />}
      {type === 'checkbox' && <Checkbox isChecked={isChecked} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: spacing.cardPadding,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.row,
  },
  wrappingRow: { flexWrap: 'wrap', paddingVertical: 4 },
  text: { flex: 1, paddingVertical: 10 },
  // A wide control then moves below the title, and a switch stays beside it.
  largeText: { minWidth: '55%' },
  value: { maxWidth: '50%' },
  chevron: { marginLeft: -6, marginRight: -2 },
});
