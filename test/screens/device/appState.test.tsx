import { AppState } from 'react-native';

import { appState } from '@/src/services/device/appState';
import { createListenerSet } from '@/test/fakes/listenerSet';

function mockAppState() {
  const listeners = createListenerSet();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: listeners.subscribe(listener) }));
  return listeners.emit;
}

test.each([
  { states: ['inactive', 'active'], expectedCallCount: 0 },
  { states: ['background', 'active'], expectedCallCount: 1 },
  { states: ['inactive', 'background', 'inactive', 'active'], expectedCallCount: 1 },
  { states: ['background', 'active', 'inactive', 'active'], expectedCallCount: 1 },
])('$states reports the foreground $expectedCallCount times', ({ states, expectedCallCount }) => {
  const emitState = mockAppState();
  const listener = jest.fn();
  appState.subscribeToForeground(listener);

  states.forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the %s state reports isActive as %s', (state, expectedIsActive) => {
  const emitState = mockAppState();
  const listener = jest.fn();
  appState.subscribeToActiveState(listener);

  emitState(state);

  expect(listener.mock.calls).toEqual([[expectedIsActive]]);
});

test.each(['subscribeToForeground', 'subscribeToActiveState'])(
  '%s stops after unsubscribing',
  (method) => {
    const emitState = mockAppState();
    const listener = jest.fn();
    const unsubscribe = appState[method](listener);
    unsubscribe();

    ['background', 'active'].forEach(emitState);

    expect(listener).not.toHaveBeenCalled();
  },
);
