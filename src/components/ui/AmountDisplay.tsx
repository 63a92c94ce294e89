import { formatInputText } from '@skaftin/domain/amountInput';

import { AmountText } from './AmountText';
import { useAnnouncement } from './useAnnouncement';
import { useWindowLayout } from './useWindowLayout';

interface AmountDisplayProps {
  /** The keypad text, as returned by `applyKeypadKey`. */
  text: string;
  isInvalid?: boolean;
}

export function AmountDisplay({ text, isInvalid = false }: AmountDisplayProps) {
  const { isShort, isLargeText } = useWindowLayout();
  const { typedText, placeholderText } = formatInputText(text);
  useAnnouncement(typedText);

  return (
    <AmountText
      value={typedText}
      placeholderSuffix={placeholderText}
      variant={isShort && !isLargeText ? 'amount' : 'amountLarge'}
      color={isInvalid ? 'error' : 'text'}
      align="center"
    />
  );
}
