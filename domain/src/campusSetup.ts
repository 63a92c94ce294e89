import { object, string, type InferType } from 'yup';
import { emailSchema, fullNameSchema } from './fieldSchemas';

export const campusSetupSchema = object({
  timezone: string()
    .required()
    .test(
      'iana-timezone',
      'timezone must be an IANA name such as Africa/Johannesburg, received ${value}',
      isIanaTimezone,
    ),
  adminEmail: emailSchema,
  adminName: fullNameSchema,
});

export type CampusSetup = InferType<typeof campusSetupSchema>;

/** Requires `Area/Location`, because `Intl` also accepts abbreviations that vary by platform. */
function isIanaTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Z][a-z]+\/[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}
