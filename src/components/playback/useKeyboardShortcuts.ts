import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '../../services/hardwareKeyboard';
import { useServices } from '../../services/services';

/** Keyed by `KeyPress.key`, with the prefix "Shift+" for a shifted key. */
export type KeyboardShortcuts = Partial<Record<string, () => void>>;

/** Runs the shortcuts while the screen has the focus. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const { hardwareKeyboard } = useServices();
  const navigation = useNavigation();
  const runShortcut = useEffectEvent(({ key, isShiftPressed }: KeyPress) => {
    if (navigation.isFocused()) shortcuts[isShiftPressed ? `Shift+${key}` : key]?.();
  });
  useEffect(() => hardwareKeyboard.subscribeToKeys((keyPress) => runShortcut(keyPress)), [hardwareKeyboard]);
}
