import { useWindowDimensions } from 'react-native';

import { size, textStyles } from '@/constants/theme';

import { Text, type TextProps } from './Text';

/** An upper bound on the mean character width of an amount in Inter ExtraBold, in ems. */
const CHARACTER_WIDTH_EM = 0.63;

interface AmountTextProps extends Pick<TextProps, 'color' | 'align' | 'testID'> {
  /** A formatted amount or count. */
  value: string;
  /** Appended to `value` in the placeholder colour. */
  placeholderSuffix?: string;
  variant?: 'amount' | 'amountLarge';
  /** The window width that is unavailable to the text, both sides together. */
  horizontalInset?: number;
}

/** A large figure on one line, sized down from `variant` until it fits the window. */
export function AmountText({
  value,
  placeholderSuffix = '',
  variant = 'amount',
  horizontalInset = size.screenPadding * 2,
  ...textProps
}: AmountTextProps) {
  const { width } = useWindowDimensions();
  const characterCount = value.length + placeholderSuffix.length;
  const fittingFontSize = Math.floor(
    (width - horizontalInset) / (characterCount * CHARACTER_WIDTH_EM),
  );
  const fontProps = {
    variant,
    maxFontSizeMultiplier: 1,
    style: { fontSize: Math.min(textStyles[variant].fontSize, fittingFontSize) },
  };

  return (
    <Text numberOfLines={1} {...fontProps} {...textProps}>
      {value}
      {placeholderSuffix ? (
        <Text color="textPlaceholder" {...fontProps}>
          {placeholderSuffix}
        </Text>
      ) : null}
    </Text>
  );
}
