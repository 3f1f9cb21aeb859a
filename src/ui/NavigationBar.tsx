import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { sizes } from './tokens';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, accessibilityLabel: 'Back' },
  close: { icon: X, accessibilityLabel: 'Close' },
  minimize: { icon: ChevronDown, accessibilityLabel: 'Minimize' },
} as const;

/** The title and the subtitle then still fit the bar's 48 points. */
const MAX_FONT_SCALE = 1.2;

type NavigationBarProps = {
  title: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
};

export function NavigationBar({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions,
}: NavigationBarProps): ReactNode {
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={styles.bar}>
      <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress ?? (() => navigation.goBack())} />
      {/* The spacer centers the title, and is the first to shrink when the title is long. */}
      <View style={[styles.spacer, { width: Math.max(actionsWidth - sizes.touchTarget, 0) }]} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="footnote"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isCentered
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  spacer: { flexShrink: 10_000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
