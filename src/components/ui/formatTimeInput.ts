/** Formats typed `text` towards `HH:mm`: `'1030'` is `'10:30'` and `'730'` is `'07:30'`. */
export function formatTimeInput(text: string): string {
  const hasSingleDigitHour = /^[3-9]/.test(text);
  const digits = `${hasSingleDigitHour ? '0' : ''}${text.replace(/\D/g, '')}`.slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, 2)}:${digits.slice(2)}` : digits;
}
