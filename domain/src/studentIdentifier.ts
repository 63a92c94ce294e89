import { object, string, type InferType } from 'yup';
import { scannedTextSchema } from './fieldSchemas';

export type IdentificationMethod = 'qr' | 'card' | 'studentNumber';

/** The text of a scanned student card, or a student number typed in its place. */
export const cardIdentifierSchema = object({
  method: string<'card' | 'studentNumber'>().oneOf(['card', 'studentNumber']).required(),
  text: scannedTextSchema,
}).required();

export type CardIdentifier = InferType<typeof cardIdentifierSchema>;
