import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import Film from 'lucide-react-native/icons/film';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/format/formatMeasurement';
import { useAppNavigation } from '../../navigation/routes';
import { exportJobsAtom } from '../../storage/export/exportJobs';
import { visibleEntriesAtom } from '../../storage/library/libraryView';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { sizes, spacing } from '../../ui/tokens';
import {
  areAllEventsSelectedAtom,
  isSelectingAtom,
  selectedEventIdsAtom,
  selectedEventsAtom,
} from './librarySelection';

export function LibraryTitleBar(): ReactNode {
  return (
    <View style={styles.bar}>{useAtomValue(isSelectingAtom) ? <SelectionTitle /> : <BrowsingTitle />}</View>
  );
}

function BrowsingTitle(): ReactNode {
  const navigation = useAppNavigation();
  const hasExports = useAtomValue(exportJobsAtom).length > 0;
  const hasVisibleEvents = useAtomValue(visibleEntriesAtom).length > 0;
  const setSelectedEventIds = useSetAtom(selectedEventIdsAtom);
  return (
    <>
      <AppText
        role="heading"
        variant="titleLarge"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        Library
      </AppText>
      {hasExports && (
        <IconButton
          variant="surface"
          icon={Film}
          accessibilityLabel="Past exports"
          onPress={() => navigation.navigate('ExportHistory')}
        />
      )}
      {hasVisibleEvents && (
        <IconButton
          variant="surface"
          icon={ListChecks}
          accessibilityLabel="Select events"
          onPress={() => setSelectedEventIds(new Set())}
        />
      )}
      <IconButton
        variant="surface"
        icon={Settings}
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

function SelectionTitle(): ReactNode {
  const selectedCount = useAtomValue(selectedEventsAtom).length;
  const [areAllSelected, setAreAllSelected] = useAtom(areAllEventsSelectedAtom);
  const setSelectedEventIds = useSetAtom(selectedEventIdsAtom);
  return (
    <>
      <AppText
        role="heading"
        aria-live="polite"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {`${formatInteger(selectedCount)} selected`}
      </AppText>
      <Button
        variant="link"
        label={areAllSelected ? 'Select none' : 'Select all'}
        onPress={() => setAreAllSelected(!areAllSelected)}
        style={styles.selectAll}
      />
      <IconButton
        variant="surface"
        icon={X}
        accessibilityLabel="Stop selecting"
        onPress={() => setSelectedEventIds(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  title: { flex: 1 },
  selectAll: { marginRight: 4 },
});
