import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssistShares } from '../../../domain/analysis/assistRanges';
import { colors } from '../../../domain/overlay/colors';
import { ASSIST_STATE_LABELS } from '../../../domain/overlay/widgets/telemetryWidgets';
import type { AssistState } from '../../../domain/telemetry/telemetrySample';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { spacing } from '../../../ui/tokens';
import { ASSIST_COLORS } from './assistColors';

function formatShare(share: number): string {
  return share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`;
}

export function AssistSharesCard({ shares }: { shares: AssistShares }): ReactNode {
  const assistStates = (Object.keys(ASSIST_COLORS) as AssistState[]).filter((state) => shares[state] > 0);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        Driver assist
      </AppText>
      {assistStates.map((state) => (
        <View
          key={state}
          accessible
          aria-label={`${ASSIST_STATE_LABELS[state]}, ${formatShare(shares[state])} of the time`}
          style={styles.row}
        >
          <AppText variant="footnote" color={colors.textSecondary} style={styles.name}>
            {ASSIST_STATE_LABELS[state]}
          </AppText>
          <View style={styles.bar}>
            <View
              style={[
                styles.fill,
                { width: `${shares[state] * 100}%`, backgroundColor: ASSIST_COLORS[state].fill },
              ]}
            />
          </View>
          <AppText variant="label" isTabular style={styles.share}>
            {formatShare(shares[state])}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.row, gap: spacing.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  name: { width: '34%' },
  bar: { flex: 1 },
  fill: { height: 10, minWidth: 4, borderRadius: 5 },
  share: { minWidth: 40, textAlign: 'right' },
});
