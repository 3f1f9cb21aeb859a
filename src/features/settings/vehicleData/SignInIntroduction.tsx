import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../domain/overlay/colors';
import { AppText } from '../../../ui/AppText';
import { spacing } from '../../../ui/tokens';

export function SignInIntroduction({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="bodyValue" color={colors.textSecondary}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.card, paddingTop: spacing.card } });
