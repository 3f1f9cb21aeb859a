import type { Unsubscribe } from './device';

/** `key` is a lowercase letter, a digit, "Space", "ArrowLeft", "ArrowRight" or "Escape". */
export type KeyPress = { key: string; isShiftPressed: boolean };

export interface HardwareKeyboard {
  /** Reports no key while a text field has the focus. */
  subscribeToKeys(listener: (keyPress: KeyPress) => void): Unsubscribe;
}
