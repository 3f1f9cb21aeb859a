import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IMPORT_SOURCES, listImportSources, type ImportSource } from '../../components/import/importSources';
import { PhotosSettingsLink } from '../../components/import/PhotosSettingsLink';
import { usePhotoPermission } from '../../components/photos/usePhotoPermission';
import { colors } from '../../domain/overlay/colors';
import { useAppNavigation } from '../../navigation/routes';
import { pickDirectoryAtom } from '../../storage/import/scan';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { radius, spacing } from '../../ui/tokens';

export function SourceTiles(): ReactNode {
  const navigation = useAppNavigation();
  const pickDirectory = useSetAtom(pickDirectoryAtom);
  const isPhotosDenied = usePhotoPermission() === 'denied';

  function openSource(source: ImportSource): void {
    navigation.navigate(IMPORT_SOURCES[source].routeName);
    if (source === 'drive') void pickDirectory(source);
  }

  return (
    <View>
      <View style={styles.tiles}>
        {listImportSources(!isPhotosDenied).map((source) => {
          const { icon: SourceIcon, title, description } = IMPORT_SOURCES[source];
          const isPrimary = source === 'drive';
          const color = isPrimary ? colors.onAccent : colors.textPrimary;
          return (
            <AppPressable
              key={source}
              accessibilityLabel={`${title}. ${description}`}
              onPress={() => openSource(source)}
              style={[styles.tile, isPrimary && styles.primaryTile]}
            >
              <SourceIcon size={24} color={color} />
              <View style={styles.text}>
                <AppText color={color}>{title}</AppText>
                <AppText variant="footnote" color={isPrimary ? colors.onAccent : colors.textSecondary}>
                  {description}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </View>
      {isPhotosDenied && <PhotosSettingsLink />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.card },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 76,
    borderRadius: radius.card,
    paddingLeft: spacing.screen,
    paddingRight: spacing.card,
    paddingVertical: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    backgroundColor: colors.surface,
  },
  primaryTile: { backgroundColor: colors.accent },
  text: { flex: 1 },
});
