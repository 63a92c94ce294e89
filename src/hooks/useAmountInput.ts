import { useState } from 'react';
import {
  applyKeypadKey,
  getInputAmountCents,
  toInputText,
  type KeypadKey,
} from '@skaftin/domain/amountInput';
import { useServices } from '@/src/contexts/ServicesContext';

/** The state behind a `Keypad` and its `AmountDisplay`. */
export function useAmountInput(onKeyPress?: () => void) {
  const { haptics } = useServices();
  const [text, setText] = useState('');

  function pressKey(key: KeypadKey) {
    haptics.playHaptic('selection');
    setText((currentText) => applyKeypadKey(currentText, key));
    onKeyPress?.();
  }

  return {
    text,
    amountCents: getInputAmountCents(text),
    pressKey,
    setAmountCents: (amountCents: number) => setText(toInputText(amountCents)),
  };
}
