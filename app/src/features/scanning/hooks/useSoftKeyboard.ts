import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// With a scanner paired, iOS reports its shortcut bar as a keyboard.
const MIN_KEYBOARD_HEIGHT = 120;

/** Whether the phone's on-screen keyboard covers part of the screen. */
export function useSoftKeyboard() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setIsOpen(event.endCoordinates.height > MIN_KEYBOARD_HEIGHT),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isOpen;
}
