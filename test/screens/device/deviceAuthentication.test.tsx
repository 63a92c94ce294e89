import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthentication } from '@/src/services/device/deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', 'no_screen_lock'],
  ['SECRET', 'confirmed'],
  ['BIOMETRIC_STRONG', 'confirmed'],
])('security level %s gives %s', async (level, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceAuthentication.authenticateUser('Pay R30.00')).toBe(expectedResult);
});

test.each([
  ['user_cancel', 'cancelled'],
  ['lockout', 'cancelled'],
  ['authentication_failed', 'cancelled'],
  ['passcode_not_set', 'no_screen_lock'],
  ['not_enrolled', 'no_screen_lock'],
])('prompt error %s gives %s', async (error, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await deviceAuthentication.authenticateUser('Pay R30.00')).toBe(expectedResult);
});
