import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { inputProps, inputStyles } from './inputAppearance';
import { maxFontScales, radius, spacing } from './tokens';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...textInputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color={colors.textSecondary}>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        maxFontSizeMultiplier={maxFontScales.content}
        {...textInputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputStyles.text, styles.input, isFocused && styles.focused, !!error && styles.invalid]}
      />
      {!!(error || hint) && (
        <AppText
          variant="footnote"
          color={error ? colors.alert : colors.textSecondary}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    borderRadius: radius.tool,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.card,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.alert },
});
