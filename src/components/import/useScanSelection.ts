import { useCallback, useMemo, useState } from 'react';
import type { ScannedEvent } from '../../storage/import/scan';

export type ScanSelection = {
  selectableEvents: ScannedEvent[];
  selectedEvents: ScannedEvent[];
  isSelected: (event: ScannedEvent) => boolean;
  toggleEvent: (event: ScannedEvent) => void;
  setSelected: (events: readonly ScannedEvent[], isSelected: boolean) => void;
};

/** Every event that is not yet copied is selected until the user clears it, also one that is found later. */
export function useScanSelection(events: readonly ScannedEvent[]): ScanSelection {
  const [clearedKeys, setClearedKeys] = useState<ReadonlySet<string>>(new Set());

  const toggleEvent = useCallback(({ key }: ScannedEvent) => {
    setClearedKeys((keys) => {
      const nextKeys = new Set(keys);
      if (!nextKeys.delete(key)) nextKeys.add(key);
      return nextKeys;
    });
  }, []);

  return useMemo(() => {
    const selectableEvents = events.filter((event) => event.importStatus !== 'copied');
    const isSelected = (event: ScannedEvent): boolean => !clearedKeys.has(event.key);
    return {
      selectableEvents,
      selectedEvents: selectableEvents.filter(isSelected),
      isSelected,
      toggleEvent,
      setSelected: (changedEvents, shouldSelect) => {
        const nextKeys = new Set(clearedKeys);
        for (const { key } of changedEvents) {
          if (shouldSelect) nextKeys.delete(key);
          else nextKeys.add(key);
        }
        setClearedKeys(nextKeys);
      },
    };
  }, [events, clearedKeys, toggleEvent]);
}
