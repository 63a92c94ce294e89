import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/src/components/ui/Button';

test.each([
  ['an enabled button reports a press', {}, 1],
  ['a loading button ignores a press', { isLoading: true }, 0],
  ['a disabled button ignores a press', { isDisabled: true }, 0],
])('%s', async (_title, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('a loading button is busy under its own label', () => {
  render(<Button label="Pay" isLoading onPress={jest.fn()} />);

  expect(screen.getByLabelText('Pay')).toBeBusy();
});

test('a disabled button shows its reason', () => {
  render(
    <Button
      label="Request voucher"
      isDisabled
      disabledReason="Closed at 10:00"
      onPress={jest.fn()}
    />,
  );

  expect(screen.getByText('Closed at 10:00')).toBeVisible();
});
