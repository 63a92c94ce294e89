import type { DeviceAuthenticationResult } from '@/src/services/device/deviceAuthentication';
import type { BannerProps } from '../ui/Banner';

const AUTHENTICATION_FAILURES: Record<DeviceAuthenticationResult, BannerProps | null> = {
  confirmed: null,
  cancelled: { message: "Confirm it's you to pay." },
  no_screen_lock: {
    tone: 'warning',
    icon: 'lock-open-outline',
    title: 'Set a screen lock to pay',
    message: "Turn on Passcode or Screen lock in your phone's Settings.",
  },
};

/** Describes why the last attempt to pay stopped, or returns `null` if it did not. */
export function getPaymentFailure(
  errorMessage: string | null,
  authenticationResult: DeviceAuthenticationResult | null,
): BannerProps | null {
  if (errorMessage) return { tone: 'error', message: errorMessage };
  return authenticationResult && AUTHENTICATION_FAILURES[authenticationResult];
}
