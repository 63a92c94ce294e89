import { pressButton, pressTab, scanCode, typeAmount } from './interactions';
import type { Phone } from './launchApp';

/** Goes from any student tab to the amount screen, with `amountText` typed. */
export async function preparePayment(phone: Phone, qrPayload: string, amountText: string) {
  await pressTab('Pay', phone.screen);
  await scanCode(phone, qrPayload);
  await typeAmount(amountText, phone.screen);
}

/** Goes from Merchant Home to the camera, ready to charge `amountText`. */
export async function prepareCharge(phone: Phone, amountText: string) {
  await pressButton('Charge', phone.screen);
  await typeAmount(amountText, phone.screen);
  await pressButton(/^Charge R/, phone.screen);
}
