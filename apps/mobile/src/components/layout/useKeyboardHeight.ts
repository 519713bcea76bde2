import { useEffect, useState } from 'react';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Follows both ends of each movement. The library's own hook hears only two of the four, so it is
 * late when the keyboard goes, and can be wrong if the keyboard comes back half way down.
 */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => KeyboardController.state().height);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', (keyboard) => setHeight(keyboard.height)),
      KeyboardEvents.addListener('keyboardDidShow', (keyboard) => setHeight(keyboard.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
      KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
