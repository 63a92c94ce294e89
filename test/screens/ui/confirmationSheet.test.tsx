import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmationSheet } from '@/src/components/ui/ConfirmationSheet';

function renderSheet({ isLoading }) {
  const onCancel = jest.fn();
  render(
    <ConfirmationSheet
      isVisible
      icon="ticket-outline"
      title="Cancel your voucher?"
      confirmLabel="Cancel voucher"
      isLoading={isLoading}
      onConfirm={jest.fn()}
      onCancel={onCancel}
      testID="sheet"
    />,
  );
  return { onCancel };
}

describe.each([
  [
    'the overlay',
    () => fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true })),
  ],
  ['Android Back', () => fireEvent(screen.getByTestId('sheet'), 'requestClose')],
])('%s', (_name, dismissSheet) => {
  test('cancels an idle sheet', () => {
    const { onCancel } = renderSheet({ isLoading: false });

    dismissSheet();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('is ignored while the sheet is loading', () => {
    const { onCancel } = renderSheet({ isLoading: true });

    dismissSheet();

    expect(onCancel).not.toHaveBeenCalled();
  });
});
