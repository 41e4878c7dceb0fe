import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export interface InputMode {
  isKeyboardMode: boolean;
  showKeyboard: () => void;
  showKeypad: () => void;
}

/** Tracks whether the system keyboard replaces the keypad. Dismissing the keyboard restores the keypad. */
export function useInputMode(): InputMode {
  const [isKeyboardMode, setIsKeyboardMode] = useState(false);
  const showKeyboard = useCallback(() => setIsKeyboardMode(true), []);
  const showKeypad = useCallback(() => setIsKeyboardMode(false), []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', showKeypad);
    return () => subscription.remove();
  }, [showKeypad]);

  return { isKeyboardMode, showKeyboard, showKeypad };
}
