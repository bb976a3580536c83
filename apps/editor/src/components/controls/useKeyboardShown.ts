import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Only iOS tells of the keyboard before it moves. */
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}
