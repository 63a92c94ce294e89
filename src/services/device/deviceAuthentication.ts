import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

export type DeviceAuthenticationResult = 'confirmed' | 'cancelled' | 'no_screen_lock';

export interface DeviceAuthenticationService {
  /** Asks for a biometric or the passcode. */
  authenticateUser(promptMessage: string): Promise<DeviceAuthenticationResult>;
}

const NO_SCREEN_LOCK_ERRORS: LocalAuthenticationError[] = ['not_enrolled', 'passcode_not_set'];

export const deviceAuthentication: DeviceAuthenticationService = {
  async authenticateUser(promptMessage) {
    // isEnrolledAsync would be false on a phone that has only a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_screen_lock';

    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'confirmed';
    return NO_SCREEN_LOCK_ERRORS.includes(result.error) ? 'no_screen_lock' : 'cancelled';
  },
};
