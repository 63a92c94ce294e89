import type { EmulatorAddress } from '../emulatorAddress';
import { TEST_PASSWORD } from '../testLogins';

export type EmailKind = 'VERIFY_EMAIL' | 'PASSWORD_RESET';

interface OobCode {
  oobLink: string;
  requestType: EmailKind;
}

export function getEmailListUrl({ authUrl, projectId }: EmulatorAddress): string {
  return `${authUrl}/emulator/v1/projects/${projectId}/oobCodes`;
}

/** Returns the newest unused link of `requestType`, with a host that this device can reach. */
export async function findLatestEmailLink(
  address: EmulatorAddress,
  requestType: EmailKind,
): Promise<string | null> {
  const response = await fetch(getEmailListUrl(address));
  const { oobCodes }: { oobCodes: OobCode[] } = await response.json();
  const latestCode = oobCodes.findLast((code) => code.requestType === requestType);
  if (!latestCode) return null;

  const link = latestCode.oobLink.replace(/^http:\/\/[^/]+/, address.authUrl);
  // The emulator has no reset form: it takes the new password from the link.
  return requestType === 'PASSWORD_RESET' ? `${link}&newPassword=${TEST_PASSWORD}` : link;
}
