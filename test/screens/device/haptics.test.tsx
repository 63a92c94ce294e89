import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '@/src/services/device/haptics';

jest.mock('expo-haptics');

test.each(['success', 'warning', 'error'])('%s plays the notification of that type', (kind) => {
  notificationAsync.mockResolvedValue();

  haptics.playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

test('selection plays the selection feedback', () => {
  selectionAsync.mockResolvedValue();

  haptics.playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a native failure does not reach the caller', async () => {
  notificationAsync.mockRejectedValue(new Error('No vibrator'));

  expect(await haptics.playHaptic('error')).toBeUndefined();
});
