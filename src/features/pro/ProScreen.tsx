import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import interiorImage from '../../../assets/images/pro-interior.jpg';
import { colors } from '../../domain/overlay/colors';
import { useAppNavigation } from '../../navigation/routes';
import { isProAtom } from '../../storage/pro/entitlement';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { Logo } from '../../ui/Logo';
import { layout, radius, spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { ProBenefits } from './ProBenefits';
import { PurchaseActions } from './PurchaseActions';
import { TrialLink } from './TrialLink';

/** In a lower window the picture would push the benefits out of view. */
const MIN_WINDOW_HEIGHT_FOR_IMAGE = 800;
const IMAGE_HEIGHT = 220;

export function ProScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useAtomValue(isProAtom);
  const insets = useSafeAreaInsets();
  const hasImage = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_IMAGE;
  const hasTwoColumns = useWindowClass() === 'phoneLandscape';

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + 4, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.sheet, hasTwoColumns && styles.wideSheet]}>
        <ScrollView
          indicatorStyle="white"
          contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.row) }]}
        >
          {hasImage && <Image source={interiorImage} contentPosition="bottom" style={styles.image} />}
          <View style={[styles.sections, hasTwoColumns && styles.columns]}>
            <View style={[styles.offer, hasTwoColumns && styles.column]}>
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
            <View style={[styles.purchase, hasTwoColumns && styles.column]}>
              <TrialLink />
              <PurchaseActions isPro={isPro} onDone={navigation.goBack} />
            </View>
          </View>
        </ScrollView>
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
  wideSheet: { maxWidth: '100%' },
  content: { flexGrow: 1 },
  image: { height: IMAGE_HEIGHT },
  sections: { flexGrow: 1, justifyContent: 'space-between' },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  offer: { paddingHorizontal: 24, paddingVertical: 20, gap: spacing.screen },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.card, marginRight: 36 },
  productName: { flexShrink: 1 },
  purchase: { paddingHorizontal: spacing.screen, gap: spacing.screen },
  close: { position: 'absolute', top: spacing.card, right: spacing.card },
});
