import Car from 'lucide-react-native/icons/car';
import Cloud from 'lucide-react-native/icons/cloud';
import Film from 'lucide-react-native/icons/film';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapIcon from 'lucide-react-native/icons/map';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../domain/overlay/colors';
import { useServices } from '../../services/services';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Logo } from '../../ui/Logo';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { DeleteServerDataSection } from './DeleteServerDataSection';
import { useSupportLink } from './useSupportLink';

export function AboutScreen(): ReactNode {
  const { backend, device } = useServices();
  const openSupportLink = useSupportLink();

  return (
    <Screen header={<NavigationBar title="About and privacy" />} isScrollable>
      <View style={styles.identity}>
        <Logo size={56} />
        <AppText variant="title" isCentered>
          Dashcam Video Viewer
        </AppText>
        <AppText variant="footnote" color={colors.textSecondary}>
          Version {device.appVersion}
        </AppText>
      </View>
      <ListSection title="What leaves this phone" footer="The app has no ads and no analytics.">
        <ListRow
          icon={Film}
          title="Footage"
          subtitle="Only what you share or save to Photos. Clips, routes and telemetry are never uploaded."
        />
        {backend && (
          <ListRow
            icon={Cloud}
            title="Cloud sync, if you turn it on"
            subtitle="Your annotations with the date and time of their clips, your templates with their text, and this phone's model name go to our server."
          />
        )}
        {backend && (
          <ListRow
            icon={Car}
            title="Vehicle data, if you sign in"
            subtitle="Your email address, to send you a code, and the start and end time of each event you open. Our server keeps what your logger uploads and a hash of your address."
          />
        )}
        <ListRow
          icon={MapIcon}
          title="The satellite map, while it is open"
          subtitle="Apple or Google sees the area that the map shows."
        />
        <ListRow
          icon={ShoppingBag}
          title="Pro"
          subtitle="The app asks your app store whether you have bought it."
        />
      </ListSection>
      {openSupportLink && (
        <ListSection>
          <ListRow icon={LifeBuoy} title="Get support" onPress={openSupportLink} />
        </ListSection>
      )}
      {backend && <DeleteServerDataSection />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.card, paddingVertical: spacing.row },
});
