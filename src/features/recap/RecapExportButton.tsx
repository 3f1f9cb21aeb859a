import { useSetAtom } from 'jotai';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ExportPart } from '../../domain/export/exportRequest';
import { formatCount, formatInteger } from '../../domain/format/formatMeasurement';
import type { RecapView } from '../../domain/recap/recapClip';
import type { RecapEntry } from '../../domain/recap/recapEntries';
import { useAppNavigation } from '../../navigation/routes';
import { pendingExportRequestAtom } from '../../storage/export/exportActions';
import { collectRecapPartsAtom } from '../../storage/export/recapExport';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { toastAtom, useRunAction } from '../../ui/toast';

const UNAVAILABLE_EXPLANATION = "Their source isn't connected, or they have no video from this camera.";

type RecapExportButtonProps = {
  entries: readonly RecapEntry[];
  view: RecapView;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

export function RecapExportButton({ entries, view, onPress, style }: RecapExportButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const collectRecapParts = useSetAtom(collectRecapPartsAtom);
  const setPendingRequest = useSetAtom(pendingExportRequestAtom);
  const showToast = useSetAtom(toastAtom);
  const runAction = useRunAction();
  const [openedCount, setOpenedCount] = useState<number | null>(null);
  const [incompleteParts, setIncompleteParts] = useState<ExportPart[] | null>(null);

  // Leaving the recap, or changing what it holds, abandons the parts that are being collected.
  // Opening a linked event replaces `entries`, so the effect compares their ids.
  const eventIdsKey = useMemo(
    () =>
      entries
        .map((entry) => entry.summary.id)
        .sort()
        .join(),
    [entries],
  );
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), [eventIdsKey, view]);

  function openExport(parts: ExportPart[]): void {
    setIncompleteParts(null);
    setPendingRequest({ title: 'Sentry recap', parts });
    navigation.navigate('Export', {});
  }

  async function prepareExport(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const parts = await collectRecapParts(
      entries.map((entry) => entry.summary.id),
      view,
      { signal, onProgress: setOpenedCount },
    );
    if (signal.aborted || !navigation.isFocused()) return;
    if (parts.length === entries.length) openExport(parts);
    else if (parts.length > 0) setIncompleteParts(parts);
    else
      showToast({
        message: `None of these events can be exported. ${UNAVAILABLE_EXPLANATION}`,
        isError: true,
      });
  }

  return (
    <>
      <Button
        icon={Share}
        label={
          openedCount === null
            ? 'Export recap'
            : `${formatInteger(openedCount + 1)} of ${formatInteger(entries.length)}`
        }
        isLoading={openedCount !== null}
        style={style}
        onPress={() => {
          onPress();

          void runAction(prepareExport, "Couldn't prepare the recap. Try again.").then(() =>
            setOpenedCount(null),
          );
        }}
      />
      {incompleteParts && (
        <ConfirmDialog
          isVisible
          title={`Leave out ${formatCount(entries.length - incompleteParts.length, 'event')}?`}
          message={`Some events can't be exported. ${UNAVAILABLE_EXPLANATION}`}
          confirmLabel="Export the rest"
          onConfirm={() => openExport(incompleteParts)}
          onCancel={() => setIncompleteParts(null)}
        />
      )}
    </>
  );
}
