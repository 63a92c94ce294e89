import type {
  DeviceAuthenticationResult,
  DeviceAuthenticationService,
} from '@/src/services/device/deviceAuthentication';

export function createFakeDeviceAuthentication() {
  const authenticationPrompts: string[] = [];
  let nextResult: DeviceAuthenticationResult | 'pending' = 'confirmed';
  let resolvePrompt: ((result: DeviceAuthenticationResult) => void) | null = null;

  const service: DeviceAuthenticationService = {
    async authenticateUser(promptMessage) {
      authenticationPrompts.push(promptMessage);
      if (nextResult !== 'pending') return nextResult;
      return new Promise((resolve) => {
        resolvePrompt = resolve;
      });
    },
  };

  return {
    service,
    authenticationPrompts,
    isAuthenticationPromptOpen: () => resolvePrompt !== null,
    /** `pending` keeps each prompt open until resolveAuthentication is called. */
    setAuthenticationResult(result: DeviceAuthenticationResult | 'pending') {
      nextResult = result;
    },
    resolveAuthentication(result: DeviceAuthenticationResult) {
      if (!resolvePrompt) throw new Error('resolveAuthentication requires an open prompt');
      resolvePrompt(result);
      resolvePrompt = null;
    },
  };
}
