import { render, screen, userEvent } from '@testing-library/react-native';

import { Avatar } from '@/src/components/ui/Avatar';
import { ErrorBoundary } from '@/src/components/ui/ErrorBoundary';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { QueryState } from '@/src/components/ui/QueryState';
import { Text } from '@/src/components/ui/Text';

describe('QueryState', () => {
  function renderQuery({ data, errorMessage = null, retry = jest.fn() }) {
    render(
      <QueryState query={{ data, errorMessage, retry }}>
        {(value) => <Text>{value ?? 'No voucher'}</Text>}
      </QueryState>,
    );
  }

  test('shows a skeleton while data is undefined', () => {
    renderQuery({ data: undefined });

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  test('treats null as loaded data', () => {
    renderQuery({ data: null });

    expect(screen.getByText('No voucher')).toBeVisible();
  });

  test('keeps loaded data after a failed refresh', () => {
    renderQuery({ data: 'R45.00', errorMessage: 'No connection, try again' });

    expect(screen.getByText('R45.00')).toBeVisible();
  });

  test('retries a failed query', async () => {
    const retry = jest.fn();
    renderQuery({ data: undefined, errorMessage: 'No connection, try again', retry });

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(retry).toHaveBeenCalledTimes(1);
  });
});

test('ErrorBoundary renders its children again after a reset', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Home</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Back to Skaftin' }));

  expect(screen.getByText('Home')).toBeVisible();
});

test.each([
  [0.25, 25],
  [-1, 0],
  [2, 100],
  [NaN, 0],
])('ProgressBar reports progress %d as %d percent', (progress, expectedPercentage) => {
  render(<ProgressBar label="Import" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercentage });
});

test.each([
  ['Lerato', 'L'],
  ['Johan van der Merwe', 'JM'],
  [' émile  (Zulu) ', 'ÉZ'],
  ['Kota Corner 🍔', 'KC'],
])('Avatar abbreviates %j to %j', (name, expectedInitials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
