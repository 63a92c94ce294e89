import { act, screen, userEvent } from '@testing-library/react-native';

import type { Phone } from './launchApp';

type Name = string | RegExp;
/** `screen`, `phone.screen` or the result of `within`. */
type Scope = Pick<typeof screen, 'findByRole' | 'findAllByRole' | 'findByLabelText'>;

/** Waits until the element with this role and accessible name is enabled, then presses it. */
export async function pressElement(role: string, name: Name, scope: Scope = screen) {
  await userEvent.press(await scope.findByRole(role, { name, disabled: false, busy: false }));
}

export function pressButton(name: Name, scope: Scope = screen) {
  return pressElement('button', name, scope);
}

/** A tab is a button on iOS, so a screen's button can share its name. The tab bar renders last. */
export async function pressTab(name: string, scope: Scope = screen) {
  const matches = await scope.findAllByRole(/^(tab|button)$/, { name });
  await userEvent.press(matches[matches.length - 1]);
}

/** Waits for the field, then focuses it, replaces its text in one change and leaves it. */
export async function typeInto(label: Name, text: string, scope: Scope = screen) {
  await userEvent.paste(await scope.findByLabelText(label), text);
}

/** Waits for the camera preview, then shows it a code that contains `text`. */
export async function scanCode(phone: Phone, text: string) {
  await phone.screen.findByTestId('camera-preview', { includeHiddenElements: true });
  await act(async () => phone.device.scan(text));
}

/** Presses the keypad's keys for `amountText`, such as `49.99`. */
export async function typeAmount(amountText: string, scope: Scope = screen) {
  for (const key of amountText) await pressButton(key === '.' ? 'Decimal point' : key, scope);
}
