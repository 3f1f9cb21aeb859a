import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { useAppNavigation } from '../../navigation/routes';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { radius, spacing } from '../../ui/tokens';

const EXPLANATION_TEXT = 'Vehicle data comes from a separate service';
const LINK_TEXT = 'Try it free. Access ends after two weeks.';

export function TrialLink(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <AppPressable
      accessibilityLabel={`${EXPLANATION_TEXT}. ${LINK_TEXT}`}
      onPress={() => navigation.navigate('VehicleDataSettings')}
      style={styles.link}
    >
      <View style={styles.text}>
        <AppText variant="label">{EXPLANATION_TEXT}</AppText>
        <AppText variant="label" color={colors.accent}>
          {LINK_TEXT}
        </AppText>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: spacing.screen,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
});
