import { useCallback, useMemo, useState } from 'react';
import type { ScannedEvent } from '../../storage/import/scan';

export type ScanSelection = {
  selectableEvents: ScannedEvent[];
  selectedEvents: ScannedEvent[];
  isSelected: (event: ScannedEvent) => boolean;
  toggleEvent: (event: ScannedEvent) => void;
  setSelected: (events: readonly ScannedEvent[], isSelected: boolean) => void;
};

/** An event that the user has not touched, also one that is found later, follows `isSelectedByDefault`. */
export function useScanSelection(
  events: readonly ScannedEvent[],
  isSelectedByDefault: boolean,
  queuedKeys: ReadonlySet<string> | undefined,
): ScanSelection {
  const [choicesByKey, setChoicesByKey] = useState<ReadonlyMap<string, boolean>>(new Map());

  const toggleEvent = useCallback(
    ({ key }: ScannedEvent) =>
      setChoicesByKey((choices) => new Map(choices).set(key, !(choices.get(key) ?? isSelectedByDefault))),
    [isSelectedByDefault],
  );

  return useMemo(() => {
    const selectableEvents = events.filter(
      (event) => event.importStatus !== 'copied' && !queuedKeys?.has(event.key),
    );
    const isSelected = (event: ScannedEvent): boolean => choicesByKey.get(event.key) ?? isSelectedByDefault;
    return {
      selectableEvents,
      selectedEvents: selectableEvents.filter(isSelected),
      isSelected,
      toggleEvent,
      setSelected: (changedEvents, shouldSelect) =>
        setChoicesByKey(
          new Map([...choicesByKey, ...changedEvents.map(({ key }) => [key, shouldSelect] as const)]),
        ),
    };
  }, [events, queuedKeys, choicesByKey, isSelectedByDefault, toggleEvent]);
}
