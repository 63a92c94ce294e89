import { HOUR_MS } from '@skaftin/domain/campusTime';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { PagedList } from '@/app/admin/paged-list';
import { QrTokenCountdown } from '@/src/components/admissions/QrTokenCountdown';
import { HistoryList } from '@/src/components/history/HistoryList';
import { ChargeCountdown } from '@/src/components/payments/ChargeCountdown';
import { Text } from '@/src/components/ui/Text';
import { createStore } from '@/src/store/store';
import { DEFAULT_DATE, TIMEZONE } from '@/test/fixtures/campus';
import { chargeStudent, createPaymentParties } from '@/test/fixtures/payments';
import { launchStudent } from '@/test/support/admissionScreens';
import { pressButton } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

const ENTRIES = Array.from({ length: 10_000 }, (_, index) => ({
  id: `entry-${index}`,
  kind: 'voucher_credit',
  amountCents: 4500,
  createdAt: Date.parse(DEFAULT_DATE) - index * HOUR_MS,
}));

/**
 * Waits for a tick of `textPattern` during which `Countdown` keeps its props object, which every
 * render of its parent replaces. Earlier ticks can coincide with the screen's data arriving.
 */
async function expectIsolatedTick(Countdown, textPattern: RegExp) {
  const readState = () => ({
    props: screen.UNSAFE_getByType(Countdown).props,
    text: screen.getByText(textPattern).props.children,
  });
  let stateAfterParentRender = readState();

  await waitFor(() => {
    const state = readState();
    if (state.props !== stateAfterParentRender.props) stateAfterParentRender = state;
    expect(state.text).not.toBe(stateAfterParentRender.text);
  });
}

test("the entry code's countdown ticks without re-rendering its screen", async () => {
  await launchStudent();
  await pressButton('Show entry code');
  await screen.findByText(/^New code in/);

  await expectIsolatedTick(QrTokenCountdown, /^New code in/);
});

test("a charge's countdown ticks without re-rendering its sheet", async () => {
  const parties = await createPaymentParties();
  await chargeStudent(parties, 2000);
  await launchApp(parties.campus, { account: parties.student });
  await screen.findByText(/^Expires in/);

  await expectIsolatedTick(ChargeCountdown, /^Expires in/);
});

test('History mounts only the first rows of 10,000 entries', () => {
  render(
    <HistoryList entries={ENTRIES} timezone={TIMEZONE} today={DEFAULT_DATE} isRefreshing={false} />,
  );

  expect(screen.getAllByText('+R45.00').length).toBeLessThan(30);
});

test('a paged list mounts only the first rows of 10,000 items', () => {
  render(
    <Provider store={createStore({})}>
      <PagedList
        query={{ data: ENTRIES }}
        getKey={({ id }) => id}
        renderRow={({ id }) => <Text>{id}</Text>}
      />
    </Provider>,
  );

  expect(screen.getAllByText(/^entry-/).length).toBeLessThan(30);
});
