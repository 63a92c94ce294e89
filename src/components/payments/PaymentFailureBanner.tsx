import {
  AUTHENTICATION_CANCELLED_MESSAGE,
  NO_SCREEN_LOCK_TEXT,
} from '@/src/messages/paymentMessages';
import type { DeviceAuthenticationResult } from '@/src/services/device/deviceAuthentication';
import { Banner } from '../ui/Banner';

interface PaymentFailureBannerProps {
  errorMessage: string | null;
  authenticationResult: DeviceAuthenticationResult | null;
}

export function PaymentFailureBanner({
  errorMessage,
  authenticationResult,
}: PaymentFailureBannerProps) {
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;
  if (authenticationResult === 'no_screen_lock') {
    return <Banner tone="warning" icon="lock-open-outline" {...NO_SCREEN_LOCK_TEXT} />;
  }
  if (authenticationResult === 'cancelled')
    return <Banner message={AUTHENTICATION_CANCELLED_MESSAGE} />;
  return null;
}
