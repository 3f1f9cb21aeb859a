import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { maxFontScales, typography } from './tokens';

type TextVariant = keyof typeof typography;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: string;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
  isCentered?: boolean;
};

const CONTENT_VARIANTS: readonly TextVariant[] = ['headline', 'body', 'bodyValue', 'label', 'footnote'];

export function AppText({
  variant = 'body',
  color = colors.textPrimary,
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={
        CONTENT_VARIANTS.includes(variant) ? maxFontScales.content : maxFontScales.control
      }
      style={[
        typography[variant],
        { color },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
