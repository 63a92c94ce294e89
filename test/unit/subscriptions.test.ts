import { onSnapshot } from 'firebase/firestore';
import { subscribeToQuery } from '@/src/services/subscriptions';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn() }));
jest.useFakeTimers();

function startListener() {
  const observer = { onData: jest.fn(), onError: jest.fn() };
  subscribeToQuery({}, observer);
  const [, , { next }] = onSnapshot.mock.lastCall;
  return { observer, emitSnapshot: (metadata) => next({ docs: [], metadata }) };
}

test.each([
  [8999, 0],
  [9000, 1],
])("%i ms after a new listener's cached snapshot, the error count is %i", (delayMs, errorCount) => {
  const { observer, emitSnapshot } = startListener();
  emitSnapshot({ fromCache: true });

  jest.advanceTimersByTime(delayMs);

  expect(observer.onError).toHaveBeenCalledTimes(errorCount);
});

test.each([
  [2999, 0],
  [3000, 1],
])(
  "%i ms after an older listener's cached snapshot, the error count is %i",
  (delayMs, errorCount) => {
    const { observer, emitSnapshot } = startListener();
    emitSnapshot({ fromCache: false });
    jest.advanceTimersByTime(60_000);
    emitSnapshot({ fromCache: true });

    jest.advanceTimersByTime(delayMs);

    expect(observer.onError).toHaveBeenCalledTimes(errorCount);
  },
);
