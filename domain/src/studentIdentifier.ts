import { object, string, type InferType } from 'yup';
import { scannedTextSchema } from './fieldSchemas';

export type IdentificationMethod = 'qr' | 'card' | 'studentNumber';

/** The text of a scanned student card, or a student number typed in its place. */
export const cardIdentifierSchema = object({
  method: string<'card' | 'studentNumber'>().oneOf(['card', 'studentNumber']).required(),
  text: scannedTextSchema,
}).required();

export type CardIdentifier = InferType<typeof cardIdentifierSchema>;

/** A `CardIdentifier`, or the text of a scanned entry QR code. */
export const studentIdentifierSchema = object({
  method: string<IdentificationMethod>().oneOf(['qr', 'card', 'studentNumber']).required(),
  text: scannedTextSchema,
}).required();

export type StudentIdentifier = InferType<typeof studentIdentifierSchema>;
