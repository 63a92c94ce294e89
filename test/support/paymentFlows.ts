import { pressButton, pressTab, scanCode } from './interactions';
import type { Phone } from './launchApp';

export async function enterAmount(phone: Phone, amountText: string) {
  for (const key of amountText)
    await pressButton(key === '.' ? 'Decimal point' : key, phone.screen);
}

/** Goes from any student tab to the amount screen, with `amountText` typed. */
export async function preparePayment(phone: Phone, qrPayload: string, amountText: string) {
  await pressTab('Pay', phone.screen);
  await scanCode(phone, qrPayload);
  await enterAmount(phone, amountText);
}

/** Goes from Merchant Home to the camera, ready to charge `amountText`. */
export async function prepareCharge(phone: Phone, amountText: string) {
  await pressButton('Charge', phone.screen);
  await enterAmount(phone, amountText);
  await pressButton(/^Charge R/, phone.screen);
}
