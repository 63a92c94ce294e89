import { applyKeypadKey } from '@skaftin/domain/amountInput';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useReducer } from 'react';

import { AmountDisplay } from '@/src/components/ui/AmountDisplay';
import { GradientCard } from '@/src/components/ui/GradientCard';
import { Keypad } from '@/src/components/ui/Keypad';
import { QrCode } from '@/src/components/ui/QrCode';

function AmountEntry({ initialText }) {
  const [text, dispatchKey] = useReducer(applyKeypadKey, initialText);
  return (
    <>
      <AmountDisplay text={text} />
      <Keypad onKeyPress={dispatchKey} />
    </>
  );
}

test.each([
  ['3', '0', 'R30.00'],
  ['30.', '5', 'R30.50'],
  ['35', 'Delete', 'R3.00'],
])('after %j the key %j shows %s', async (initialText, keyLabel, expectedAmount) => {
  render(<AmountEntry initialText={initialText} />);

  await userEvent.press(screen.getByRole('button', { name: keyLabel }));

  expect(screen.getByText(expectedAmount)).toBeVisible();
});

test('GradientCard shows no amount while it loads', () => {
  render(<GradientCard label="Wallet balance" value={undefined} testID="balance" />);

  expect(screen.getByTestId('balance')).toHaveTextContent('Wallet balance', { exact: true });
});

test('QrCode is a labelled image', () => {
  render(<QrCode value="shop-1" size={200} label="Your shop code" />);

  expect(screen.getByRole('img', { name: 'Your shop code' })).toBeVisible();
});
