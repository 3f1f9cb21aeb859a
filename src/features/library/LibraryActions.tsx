import { useAtomValue } from 'jotai';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { libraryEntriesAtom } from '../../storage/library/libraryView';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { isSelectingAtom } from './librarySelection';
import { SelectionToolbar } from './SelectionToolbar';

/** `isSecondary` leaves the accent color to the player beside the library. */
export function LibraryActions({ isSecondary = false }: { isSecondary?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const hasSentryEvents = useAtomValue(libraryEntriesAtom).sentry.length > 0;
  if (useAtomValue(isSelectingAtom)) return <SelectionToolbar />;
  return (
    <ButtonRow>
      {hasSentryEvents && (
        <Button
          variant="secondary"
          icon={CirclePlay}
          label="Recap"
          isCompact={isSecondary}
          onPress={() => navigation.navigate('Recap')}
        />
      )}
      <Button
        variant={isSecondary ? 'secondary' : 'primary'}
        icon={Plus}
        label="Import"
        isCompact={isSecondary}
        onPress={() => navigation.navigate('DriveImport')}
      />
    </ButtonRow>
  );
}
