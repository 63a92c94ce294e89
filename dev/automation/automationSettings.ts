import type { FakeDevice } from '@/test/fakes/fakeDevice';

import type { CameraUse } from '../device/devPreview';
import type { EmulatorAddress } from '../emulatorAddress';

/** The URL parameter that holds `AutomationSettings` as JSON. */
export const AUTOMATION_PARAMETER = 'automation';

export interface AutomationSettings {
  address: EmulatorAddress;
  cameraUse: CameraUse;
}

declare global {
  interface Window {
    /** Exists only when the page was opened with `AUTOMATION_PARAMETER`. */
    automation: {
      device: FakeDevice;
      signIn(email: string, password: string): Promise<void>;
    };
  }
}

export function parseAutomationSettings(queryString: string): AutomationSettings | null {
  const json = new URLSearchParams(queryString).get(AUTOMATION_PARAMETER);
  return json === null ? null : JSON.parse(json);
}
