import { StyleSheet, type TextInputProps } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { typography } from './tokens';

export const inputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textTertiary,
  selectionColor: colors.accent,
} as const satisfies TextInputProps;

// A line height misplaces the text of a single-line input on iOS. The field's border shows the focus.
const { fontFamily, fontSize } = typography.bodyValue;

export const inputStyles = StyleSheet.create({
  text: { fontFamily, fontSize, color: colors.textPrimary, outlineStyle: 'solid', outlineWidth: 0 },
});
