import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../domain/overlay/colors';
import { layout, spacing } from './tokens';

type ScreenProps = {
  /** Usually a `NavigationBar`. It does not scroll. */
  header?: ReactNode;
  /** Buttons that stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Scrolls `children` and gives them the screen margin and gaps. Otherwise they fill the space. */
  isScrollable?: boolean;
  /** Lifts the readable maximum width, for video and multi-column layouts. */
  isFullWidth?: boolean;
  /** Lets `children` reach the bottom edge; they then apply the bottom inset themselves. */
  isBottomInsetIgnored?: boolean;
  /** Lets the keyboard cover the footer, where the only field is at the top and a list needs the height. */
  isKeyboardIgnored?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Keeps a toolbar off the edge of a window that has no bottom inset. */
const MIN_BOTTOM_PADDING = 4;

export function Screen({
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
  isBottomInsetIgnored = false,
  isKeyboardIgnored = false,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const columnStyle = !isFullWidth && styles.readableColumn;
  // Without a footer, content scrolls under the home indicator, which shows that there is more.
  const isScrolledToEdge = isScrollable && !footer;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isBottomInsetIgnored || isScrolledToEdge ? 0 : Math.max(insets.bottom, MIN_BOTTOM_PADDING),
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" enabled={!isKeyboardIgnored} style={styles.fill}>
        {header && <View style={columnStyle}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            contentContainerStyle={[
              styles.scrollContent,
              columnStyle,
              isScrolledToEdge && { paddingBottom: insets.bottom + spacing.screen },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, columnStyle, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, columnStyle]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  readableColumn: { width: '100%', maxWidth: layout.readableWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, padding: spacing.screen, paddingTop: spacing.card, gap: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.card, gap: 4 },
});
