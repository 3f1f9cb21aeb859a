import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/tokens';
import { useProPurchase } from './useProPurchase';

export function PurchaseActions({ isPro, onDone }: { isPro: boolean; onDone: () => void }): ReactNode {
  const { priceText, activeOperation, statusText, purchase, restore } = useProPurchase();
  return (
    <View style={styles.actions}>
      {statusText && (
        <AppText role="alert" variant="label" isCentered style={styles.status}>
          {statusText}
        </AppText>
      )}
      {isPro ? (
        <Button label="Done" onPress={onDone} />
      ) : (
        <>
          <Button
            label={priceText ? `Buy Pro for ${priceText}` : 'Buy Pro'}
            isLoading={activeOperation === 'purchase'}
            isDisabled={activeOperation === 'restore'}
            onPress={purchase}
          />
          <Button
            label="Restore purchase"
            variant="plain"
            isLoading={activeOperation === 'restore'}
            isDisabled={activeOperation === 'purchase'}
            onPress={restore}
          />
          <AppText variant="footnote" color={colors.textSecondary} isCentered>
            No subscription. Free if you bought the earlier version.
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 2 },
  status: { marginBottom: spacing.card },
});
