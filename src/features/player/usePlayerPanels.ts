import { useState } from 'react';

type PanelName = 'map' | 'analysis';

export type PlayerPanels = {
  areOverlaysShown: boolean;
  isMapOpen: boolean;
  isAnalysisOpen: boolean;
  toggleOverlays(): void;
  togglePanel(name: PanelName): void;
  closePhonePanel(): void;
};

/** A phone shows one panel in place of the tiles. The wide layout opens both for an event with telemetry. */
export function usePlayerPanels(isWide: boolean, hasTelemetry: boolean): PlayerPanels {
  const [areOverlaysShown, setAreOverlaysShown] = useState(true);
  const [phonePanel, setPhonePanel] = useState<PanelName | null>(null);
  const [wideChoices, setWideChoices] = useState<Partial<Record<PanelName, boolean>>>({});
  const isOpen = (name: PanelName): boolean =>
    isWide ? (wideChoices[name] ?? hasTelemetry) : phonePanel === name;

  return {
    areOverlaysShown,
    isMapOpen: isOpen('map'),
    isAnalysisOpen: isOpen('analysis'),
    toggleOverlays: () => setAreOverlaysShown(!areOverlaysShown),
    togglePanel(name) {
      if (isWide) setWideChoices({ ...wideChoices, [name]: !isOpen(name) });
      else setPhonePanel(isOpen(name) ? null : name);
    },
    closePhonePanel: () => setPhonePanel(null),
  };
}
