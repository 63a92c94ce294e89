import { act, screen, userEvent, type within } from '@testing-library/react-native';
import { View } from 'react-native';

import { CAMERA_PREVIEW_TEST_ID } from '../fakes/fakeCamera';
import type { Phone } from './launchApp';

type Name = string | RegExp;
/** `screen`, `phone.screen` or the result of `within`. */
type Scope = ReturnType<typeof within>;

/** Testing Library silently drops an event for any tree but the one that was rendered last. */
function assertReceivesEvents(scope: Scope) {
  let [root] = scope.UNSAFE_queryAllByType(View);
  while (root?.parent) root = root.parent;
  if (root && root !== screen.UNSAFE_root) {
    throw new Error('scope is not on the last phone to start; launch or restart its phone last');
  }
}

/** Waits until the element with this role and accessible name is enabled, then presses it. */
export async function pressElement(role: string, name: Name, scope: Scope = screen) {
  assertReceivesEvents(scope);
  await userEvent.press(await scope.findByRole(role, { name, disabled: false, busy: false }));
}

export function pressButton(name: Name, scope: Scope = screen) {
  return pressElement('button', name, scope);
}

/** A tab is a button on iOS, so a screen's button can share its name. The tab bar renders last. */
export async function pressTab(name: string, scope: Scope = screen) {
  assertReceivesEvents(scope);
  const matches = await scope.findAllByRole(/^(tab|button)$/, { name });
  await userEvent.press(matches[matches.length - 1]);
}

/** Waits for the field, then focuses it, replaces its text in one change and leaves it. */
export async function typeInto(label: Name, text: string, scope: Scope = screen) {
  assertReceivesEvents(scope);
  await userEvent.paste(await scope.findByLabelText(label), text);
}

/** Waits for the camera preview, then shows it a code that contains `text`. */
export async function scanCode(phone: Phone, text: string) {
  await phone.screen.findByTestId(CAMERA_PREVIEW_TEST_ID, { includeHiddenElements: true });
  await act(async () => phone.device.scan(text));
}

/** Presses the keypad's keys for `amountText`, such as `49.99`. */
export async function typeAmount(amountText: string, scope: Scope = screen) {
  for (const key of amountText) await pressButton(key === '.' ? 'Decimal point' : key, scope);
}
