import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { Icon } from './icon';
import { spacing } from './tokens';
import { useWindowClass } from './useWindowClass';

type StateViewProps = {
  icon?: Icon;
  /** Shows a spinner in place of the icon. */
  isLoading?: boolean;
  title: string;
  message?: string;
  /** The first is the primary button, and the others are plain. */
  actions?: readonly ButtonProps[];
  /** Smaller, for a panel. */
  isCompact?: boolean;
  /** Shown between the message and the actions. */
  children?: ReactNode;
};

/** An empty, loading or error state. It fills its parent and scrolls if it does not fit. */
export function StateView({
  icon: StateIcon,
  isLoading = false,
  title,
  message,
  actions = [],
  isCompact = false,
  children,
}: StateViewProps): ReactNode {
  // A phone in landscape has no height for `children` above the actions.
  const hasSideColumn = useWindowClass() === 'phoneLandscape' && !isCompact && !!children;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.frame}
    >
      <View aria-live="polite" style={[styles.column, isCompact && styles.compactColumn]}>
        {(isLoading || StateIcon) && (
          <View style={[styles.symbol, isCompact && styles.compactSymbol]}>
            {isLoading ? (
              <ActivityIndicator color={colors.accent} aria-label={title} />
            ) : (
              StateIcon && <StateIcon size={isCompact ? 20 : 30} color={colors.textPrimary} />
            )}
          </View>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant={isCompact ? 'headline' : 'title'} isCentered>
            {title}
          </AppText>
          {!!message && (
            <AppText variant={isCompact ? 'footnote' : 'bodyValue'} color={colors.textSecondary} isCentered>
              {message}
            </AppText>
          )}
        </View>
        {!hasSideColumn && children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                variant={index === 0 ? 'primary' : 'plain'}
                isCompact={isCompact}
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
      {hasSideColumn && <View style={styles.column}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.screen,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
  },
  column: { flex: 1, maxWidth: 361, gap: 20 },
  compactColumn: { gap: spacing.row },
  symbol: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  compactSymbol: { width: 44, height: 44 },
  text: { gap: 6, paddingHorizontal: spacing.card },
  action: { paddingHorizontal: 24 },
  actions: { alignSelf: 'center', minWidth: 220, maxWidth: '100%', gap: 4 },
});
