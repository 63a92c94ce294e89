import { number, string } from 'yup';
import { MAX_AMOUNT_CENTS } from './money';

// Forms show these messages beside their fields and cast the values to their canonical form.
// The server validates in strict mode, so it accepts only that form.

/** Excludes `/`, which Firestore rejects, and `_`, which separates the parts of a derived id. */
export const idSchema = string()
  .matches(/^[A-Za-z0-9-]{1,64}$/)
  .required();

export const idempotencyKeySchema = idSchema.min(16);

export const cursorSchema = string().max(512).nullable().defined();

export const scannedTextSchema = string().max(4096).required();

export const amountCentsSchema = number().integer().min(1).max(MAX_AMOUNT_CENTS).required();

export const emailSchema = string()
  .trim()
  .lowercase()
  .required('Enter an email address.')
  .max(254, 'That email address is too long.')
  .email('Enter an email address like name@example.ac.za.');

export const studentNumberSchema = string()
  .trim()
  .uppercase()
  .required('Enter a student number.')
  .matches(/^[A-Z0-9][A-Z0-9-]{2,19}$/, {
    message: 'A student number has 3 to 20 letters and digits.',
    excludeEmptyString: true,
  });

export const campusTimeSchema = string()
  .required('Enter a time.')
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a 24-hour time, like 10:00.');

export const campusDateSchema = string()
  .required('Choose a date.')
  .test('calendar-date', 'Choose a date that is on the calendar.', isCalendarDate);

export const campusMonthSchema = string()
  .matches(/^2\d{3}-(0[1-9]|1[0-2])$/)
  .required();

/** A required, trimmed, single line of text. */
export function createTextSchema(requiredMessage: string, maxLength: number) {
  return string()
    .trim()
    .required(requiredMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .matches(/^[^\p{Cc}\p{Cs}]*$/u, 'Use one line of ordinary text.');
}

export const fullNameSchema = createTextSchema('Enter a full name.', 80);

function isCalendarDate(text: string): boolean {
  // `Date` also accepts a signed six-digit year, which would break the string order of dates.
  if (!/^\d{4}-/.test(text)) return false;
  const timestamp = Date.parse(text);
  return !Number.isNaN(timestamp) && new Date(timestamp).toISOString().slice(0, 10) === text;
}
