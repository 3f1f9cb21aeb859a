import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/format/formatMeasurement';
import { isEventReviewed, isEventStarred } from '../../domain/library/review';
import { colors } from '../../domain/overlay/colors';
import { canMergeEvents, canSplitEvent } from '../../domain/recording/mergeRules';
import { importJobAtom } from '../../storage/import/importJob';
import { copyLinkedEventsAtom } from '../../storage/import/startImport';
import { mergeEventsAtom, splitEventAtom } from '../../storage/library/editLibrary';
import { reviewIndexAtom, setReviewStateAtom } from '../../storage/library/reviewState';
import { AppText } from '../../ui/AppText';
import { toastAtom, useRunAction } from '../../ui/toast';
import { radius, sizes, spacing } from '../../ui/tokens';
import { Toolbar, ToolbarItem } from '../../ui/Toolbar';
import { DeleteReviewedButton } from './DeleteReviewedButton';
import { selectedEventIdsAtom, selectedEventsAtom } from './librarySelection';
import { useDeleteEvents } from './useDeleteEvents';

export function SelectionToolbar(): ReactNode {
  const events = useAtomValue(selectedEventsAtom);
  const reviewIndex = useAtomValue(reviewIndexAtom);
  const isImporting = useAtomValue(importJobAtom)?.status === 'running';
  const setSelectedEventIds = useSetAtom(selectedEventIdsAtom);
  const mergeEvents = useSetAtom(mergeEventsAtom);
  const splitEvent = useSetAtom(splitEventAtom);
  const copyLinkedEvents = useSetAtom(copyLinkedEventsAtom);
  const setReviewState = useSetAtom(setReviewStateAtom);
  const showToast = useSetAtom(toastAtom);
  const runAction = useRunAction();
  const { requestDeletion, deletionDialog } = useDeleteEvents();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedEventIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [setSelectedEventIds]),
  );

  const eventIds = events.map(({ id }) => id);
  const linkedEventIds = events.filter((event) => event.storageKind !== 'device').map(({ id }) => id);
  const splittableEvent = events.length === 1 ? events.find(canSplitEvent) : undefined;
  const starredCount = events.filter((event) => isEventStarred(event, reviewIndex)).length;
  const isEmpty = events.length === 0;
  const areAllStarred = !isEmpty && starredCount === events.length;
  const areAllReviewed = !isEmpty && events.every((event) => isEventReviewed(event, reviewIndex));
  const canMerge = canMergeEvents(events);

  /** Ends the selection first, so that a second tap cannot repeat the action, and restores it on failure. */
  async function applyAction(action: () => unknown, confirmation?: string): Promise<void> {
    setSelectedEventIds(null);
    if (!(await runAction(action))) setSelectedEventIds(new Set(eventIds));
    else if (confirmation) showToast({ message: confirmation });
  }

  const deletionRequest = {
    title: `Delete ${formatCount(events.length, 'event')}?`,
    events,
    starNote: starredCount > 0 ? `That includes ${formatCount(starredCount, 'starred event')}.` : null,
  };

  return (
    <View style={styles.panel}>
      {isEmpty && <DeleteReviewedButton />}
      {events.length > 1 && !canMerge && (
        <AppText variant="footnote" color={colors.textSecondary} isCentered style={styles.hint}>
          Only back-to-back events can be merged.
        </AppText>
      )}
      <Toolbar>
        <ToolbarItem
          icon={Merge}
          label="Merge"
          isDisabled={!canMerge}
          onPress={() =>
            void applyAction(() => mergeEvents(eventIds), `${formatCount(events.length, 'event')} merged`)
          }
        />
        <ToolbarItem
          icon={Split}
          label="Split"
          isDisabled={!splittableEvent}
          onPress={() =>
            splittableEvent &&
            void applyAction(
              () => splitEvent(splittableEvent.id),
              `Split into ${formatCount(splittableEvent.mergedFrom.length, 'event')}`,
            )
          }
        />
        <ToolbarItem
          icon={areAllStarred ? StarOff : Star}
          label={areAllStarred ? 'Unstar' : 'Star'}
          isDisabled={isEmpty}
          onPress={() => void applyAction(() => setReviewState(eventIds, { isStarred: !areAllStarred }))}
        />
        <ToolbarItem
          icon={areAllReviewed ? EyeOff : Eye}
          label={areAllReviewed ? 'To review' : 'Reviewed'}
          isDisabled={isEmpty}
          onPress={() => void applyAction(() => setReviewState(eventIds, { isReviewed: !areAllReviewed }))}
        />
        <ToolbarItem
          icon={Download}
          label="Copy"
          accessibilityLabel="Copy to phone"
          isDisabled={linkedEventIds.length === 0 || isImporting}
          onPress={() => void applyAction(() => copyLinkedEvents(linkedEventIds))}
        />
        <ToolbarItem
          icon={Trash}
          label="Delete"
          isDisabled={isEmpty}
          onPress={() => requestDeletion(deletionRequest)}
        />
      </Toolbar>
      {deletionDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: sizes.toolbar,
    borderRadius: radius.card,
    paddingHorizontal: 2,
    backgroundColor: colors.surfaceRaised,
  },
  hint: { paddingTop: spacing.card, paddingHorizontal: spacing.card },
});
