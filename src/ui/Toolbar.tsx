import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../domain/overlay/colors';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { radius, sizes } from './tokens';

export function Toolbar({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View role="toolbar" style={[styles.toolbar, style]}>
      {children}
    </View>
  );
}

/** Puts related toggles on one surface. */
export function ToolbarGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.group, { flexGrow: Children.toArray(children).length }]}>{children}</View>;
}

type ToolbarItemProps = {
  icon: Icon;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** Defined for an item that toggles. */
  isActive?: boolean;
  isPrimary?: boolean;
  isDisabled?: boolean;
};

export function ToolbarItem({
  icon: ItemIcon,
  label,
  accessibilityLabel = label,
  isActive,
  isPrimary = false,
  ...pressableProps
}: ToolbarItemProps): ReactNode {
  const secondaryColor = isActive ? colors.accent : colors.toolLabel;
  const color = isPrimary ? colors.onAccent : secondaryColor;
  return (
    <AppPressable
      {...pressableProps}
      accessibilityLabel={accessibilityLabel}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.item, isPrimary && styles.primaryItem]}
    >
      {isActive && <View style={styles.indicator} />}
      <ItemIcon size={22} color={color} />
      {/* Seven labels fill a phone's width. As in a system tab bar, they keep their size, and iOS enlarges one on a long press. */}
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  toolbar: { height: sizes.toolbar, flexDirection: 'row' },
  group: { flexShrink: 1, flexDirection: 'row', borderRadius: radius.tool, backgroundColor: colors.surface },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.toolbar,
    borderRadius: radius.tool,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  primaryItem: { paddingHorizontal: 6, backgroundColor: colors.accent },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 18,
    height: 2.5,
    borderRadius: 1.25,
    backgroundColor: colors.accent,
  },
});
