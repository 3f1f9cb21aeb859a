import { useAtom } from 'jotai';
import { settingsAtom, type Settings } from '../../../storage/preferences/settings';
import { useRunAction } from '../../../ui/toast';

export type PreferenceSheetProps = { isVisible: boolean; onClose: () => void };

/** `saveSettings` shows a failed save and then resolves to false. */
export function useSettings(): {
  settings: Settings;
  saveSettings: (changes: Partial<Settings>) => Promise<boolean>;
} {
  const [settings, updateSettings] = useAtom(settingsAtom);
  const runAction = useRunAction();
  return { settings, saveSettings: (changes) => runAction(() => updateSettings(changes)) };
}
