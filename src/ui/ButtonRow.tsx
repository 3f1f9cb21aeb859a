import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from './tokens';

type ButtonRowProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Places buttons side by side with equal widths, as far as their labels allow, and else stacks them. */
export function ButtonRow({ children, style }: ButtonRowProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.card },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
