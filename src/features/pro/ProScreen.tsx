import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import interiorImage from '../../../assets/images/pro-interior.jpg';
import { colors } from '../../domain/overlay/colors';
import { useAppNavigation } from '../../navigation/routes';
import { isProAtom } from '../../storage/entitlement';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { Logo } from '../../ui/Logo';
import { layout, radius, spacing } from '../../ui/tokens';
import { ProBenefits } from './ProBenefits';
import { PurchaseActions } from './PurchaseActions';
import { TrialLink } from './TrialLink';

/** In a lower window the picture would push the benefits out of view. */
const MIN_WINDOW_HEIGHT_FOR_BANNER = 760;

export function ProScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useAtomValue(isProAtom);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const bannerHeight = windowHeight >= MIN_WINDOW_HEIGHT_FOR_BANNER ? 212 : 0;

  return (
    <View style={[styles.screen, { paddingTop: insets.top + 4 }]}>
      <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.row) }]}>
        <ScrollView indicatorStyle="white">
          <Image source={interiorImage} contentPosition="bottom" style={{ height: bannerHeight }} />
          <View style={styles.content}>
            <View style={styles.product}>
              <Logo size={24} />
              <AppText style={styles.productName}>Dashcam Video Viewer</AppText>
              <Badge label="PRO" variant="accent" />
            </View>
            <AppText role="heading" variant="titleLarge">
              {isPro ? 'Pro is yours.\nThank you.' : 'Pay once.\nKeep it for good.'}
            </AppText>
            <ProBenefits />
          </View>
          <View style={styles.trial}>
            <TrialLink />
          </View>
        </ScrollView>
        <PurchaseActions isPro={isPro} onDone={navigation.goBack} />
        <IconButton
          icon={X}
          variant="onVideo"
          accessibilityLabel="Close"
          onPress={navigation.goBack}
          style={styles.close}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: layout.sheetWidth,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: 24, paddingTop: 20, paddingBottom: spacing.screen, gap: spacing.cardPadding },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.card, marginRight: 36 },
  productName: { flexShrink: 1 },
  trial: { paddingHorizontal: spacing.screen, paddingBottom: spacing.card },
  close: { position: 'absolute', top: spacing.card, right: spacing.card },
});
