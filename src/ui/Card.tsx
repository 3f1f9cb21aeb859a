import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { radius, spacing } from './tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.cardPadding, backgroundColor: colors.surface },
});
