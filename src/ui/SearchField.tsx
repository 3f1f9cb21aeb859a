import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { IconButton } from './IconButton';
import { inputProps, inputStyles } from './inputAppearance';
import { maxFontScales, sizes, spacing } from './tokens';

type SearchFieldProps = {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
};

const MAX_QUERY_LENGTH = 200;

export function SearchField({ placeholder, value, onChangeText, style }: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Search size={18} color={colors.textSecondary} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScales.control}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.text, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.surface,
    paddingLeft: spacing.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, minWidth: 0, height: sizes.touchTarget, padding: 0 },
});
