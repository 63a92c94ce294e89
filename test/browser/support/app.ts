import type { Page } from '@playwright/test';

import { AUTOMATION_PARAMETER, type AutomationSettings } from '@/dev/automation/automationSettings';
import { getCallableBasePath } from '@/test/fakes/emulatorProject';
import type { Account } from '@/test/fixtures/accounts';
import type { Campus } from '@/test/fixtures/campus';
import { getEmulatorHosts } from '@/test/support/emulatorHosts';

const PRESSABLE_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;

/** Opens the app on `campus`, signed in as `account` or signed out. */
export async function openApp(
  page: Page,
  campus: Campus,
  account?: Account,
  { cameraUse = 'none' }: Partial<Pick<AutomationSettings, 'cameraUse'>> = {},
) {
  const hosts = getEmulatorHosts();
  const settings: AutomationSettings = {
    cameraUse,
    address: {
      projectId: campus.projectId,
      authUrl: `http://${hosts.auth}`,
      firestoreUrl: `http://${hosts.firestore}`,
      functionsUrl: `http://${hosts.functions}${getCallableBasePath(campus.projectId)}`,
    },
  };

  await page.goto(`/?${new URLSearchParams({ [AUTOMATION_PARAMETER]: JSON.stringify(settings) })}`);
  if (account) await signIn(page, account);
}

/** Signs in without the Sign In screen. */
export async function signIn(page: Page, account: Account) {
  await page.evaluate(({ email, password }) => window.automation.signIn(email, password), account);
}

/** Presses the topmost control whose accessible name starts with `name`, or matches it. */
export async function pressControl(page: Page, name: string | RegExp) {
  const pattern = typeof name === 'string' ? new RegExp(`^\\W*${escapeRegExp(name)}`) : name;
  const controls = PRESSABLE_ROLES.map((role) => page.getByRole(role, { name: pattern }));
  await controls
    .reduce((union, control) => union.or(control))
    .last()
    .click();
}

/** Replaces the text of the visible field labelled `label`. */
export async function fillField(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Ignores the text of screens that are mounted but hidden. */
export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

function escapeRegExp(text: string) {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}
