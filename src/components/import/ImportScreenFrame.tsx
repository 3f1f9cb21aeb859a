import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { usePhotoPermission } from '../photos/usePhotoPermission';
import { IMPORT_SOURCES, listImportSources, type ImportSource } from './importSources';
import { PhotosSettingsLink } from './PhotosSettingsLink';

type ImportScreenFrameProps = {
  source: ImportSource;
  /** Icon buttons for the navigation bar. */
  actions?: ReactNode;
  /** They reach the bottom edge, where `ImportFooter` applies the inset. */
  children: ReactNode;
};

/** The navigation bar and source tabs that the four import screens share. */
export function ImportScreenFrame({ source, actions, children }: ImportScreenFrameProps): ReactNode {
  const navigation = useAppNavigation();
  const isLandscape = useWindowClass() === 'phoneLandscape';
  const isPhotosDenied = usePhotoPermission() === 'denied';
  const tabs = (
    <SegmentedControl
      isTabList
      accessibilityLabel="Import from"
      options={listImportSources(!isPhotosDenied).map((value) => ({
        value,
        label: IMPORT_SOURCES[value].tabLabel,
        icon: IMPORT_SOURCES[value].icon,
      }))}
      value={source}
      onChange={(value) => value !== source && navigation.replace(IMPORT_SOURCES[value].routeName)}
      style={isLandscape ? styles.inlineTabs : styles.tabs}
    />
  );
  const header = isLandscape ? (
    <View style={styles.inlineHeader}>
      <IconButton icon={X} accessibilityLabel="Close" onPress={() => navigation.goBack()} />
      {tabs}
      {isPhotosDenied && <PhotosSettingsLink />}
      {actions}
    </View>
  ) : (
    <>
      <NavigationBar title="Import" leading="close" actions={actions} />
      {tabs}
      {isPhotosDenied && <PhotosSettingsLink />}
    </>
  );
  return (
    <Screen header={header} isBottomInsetIgnored isFullWidth={isLandscape}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginVertical: 4 },
  inlineHeader: { padding: 6, flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  inlineTabs: { flex: 1 },
});
