import type { HardwareKeyboard } from '../../src/services/hardwareKeyboard';

export const previewKeyboard: HardwareKeyboard = {
  subscribeToKeys(listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      const isTyping =
        event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      if (isTyping || event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.code === 'Space') {
        // Otherwise the browser also activates the focused button.
        event.preventDefault();
        event.stopPropagation();
      }
      const character = /^(?:Key|Digit)(.)$/.exec(event.code)?.[1];
      listener({ key: character?.toLowerCase() ?? event.code, isShiftPressed: event.shiftKey });
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};
