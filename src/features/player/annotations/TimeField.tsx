import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { inputProps, inputStyles } from '../../../ui/inputAppearance';
import { radius, sizes } from '../../../ui/tokens';

type TimeFieldProps = {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onStep: (stepMs: number) => void;
};

const STEP_MS = 1000;
/** Larger text would not fit between the two buttons. */
const MAX_FONT_SCALE = 1.1;

export function TimeField({ label, value, error, onChangeText, onStep }: TimeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label" color={colors.textSecondary}>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <IconButton
          icon={Minus}
          iconSize={18}
          accessibilityLabel={`${label} one second earlier`}
          onPress={() => onStep(-STEP_MS)}
        />
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.text, styles.input]}
        />
        <IconButton
          icon={Plus}
          iconSize={18}
          accessibilityLabel={`${label} one second later`}
          onPress={() => onStep(STEP_MS)}
        />
      </View>
      {!!error && (
        <AppText role="alert" aria-live="polite" variant="footnote" color={colors.alert}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: 6 },
  box: {
    flexDirection: 'row',
    borderRadius: radius.tool,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.alert },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
