import { TextInput } from 'react-native';
import type { HardwareKeyboardModule } from '../../modules/hardware-keyboard/hardwareKeyboardModule';
import type { HardwareKeyboard } from '../services/hardwareKeyboard';

export function createNativeHardwareKeyboard(nativeModule: HardwareKeyboardModule): HardwareKeyboard {
  return {
    subscribeToKeys(listener) {
      const subscription = nativeModule.addListener('onKeyPress', ({ key, isShiftPressed }) => {
        // A text field passes on the keys that it has no use for, such as an arrow at the end of its text.
        if (!TextInput.State.currentlyFocusedInput()) listener({ key, isShiftPressed });
      });
      return () => subscription.remove();
    },
  };
}
