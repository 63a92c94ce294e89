import { cardCodeSchema } from '@skaftin/domain/callables/people';
import {
  createTextSchema,
  emailSchema,
  fullNameSchema,
  studentNumberSchema,
} from '@skaftin/domain/fieldSchemas';
import { object, ValidationError } from 'yup';
import type { FileRecord } from './extractRecords';
import { isAscii, isGarbled } from './garbledText';
import type { FileRow, RowError } from './rosterFile';

const MAX_QUOTED_LENGTH = 80;
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const FORMATTED_NUMBER_PATTERN = /^\d+(([.,]\d+)+(E[+-]?\d+)?|E[+-]\d+)$/i;
const NO_CARD_PATTERN = /^(n\/?a|none|null|[-–—]+)$/i;
/** A word on its own, as in `lost` or `old 6001000417`. Importing it would revoke the real card. */
const CARD_NOTE_PATTERN = /(^|[ (])[a-z]{3,}([ :)]|$)/i;

const fileStudentSchema = object({
  studentNumber: studentNumberSchema,
  fullName: fullNameSchema,
  email: emailSchema,
  residence: createTextSchema('Enter a residence.', 80),
  diningPlan: createTextSchema('Enter a dining plan.', 80),
  cardCode: cardCodeSchema.defined(),
});

export function validateRecord(record: FileRecord, isCodePageWrong: boolean): FileRow | RowError {
  const { location, values } = record;
  const corruptionMessage = findCorruption(record, isCodePageWrong);
  if (corruptionMessage) return { location, message: corruptionMessage };

  try {
    const fields = {
      ...values,
      fullName: values.fullName.replace(/[‘’]/g, "'"),
      cardCode: values.cardCode.replace(NO_CARD_PATTERN, ''),
    };
    const options = { disableStackTrace: true };
    return { location, student: fileStudentSchema.validateSync(fields, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const value = String(error.params?.originalValue ?? '');
    const cause = value === '' ? 'A cell is empty.' : `${quoteValue(value)} isn't valid.`;
    return { location, message: `${cause} ${error.message}` };
  }
}

function findCorruption(record: FileRecord, isCodePageWrong: boolean): string | null {
  const { values, conflictingValues } = record;
  if (conflictingValues) {
    const quotedValues = conflictingValues.map(quoteValue).join(' and ');
    return `Two columns for the same detail hold ${quotedValues}. Remove one column.`;
  }

  const texts = Object.values(values);
  const formulaError = texts.find((text) => FORMULA_ERROR_PATTERN.test(text));
  if (formulaError) {
    return `${quoteValue(formulaError)} is a formula error. Replace it with the value.`;
  }

  const garbledText = texts.find((text) => isGarbled(text) || (isCodePageWrong && !isAscii(text)));
  if (garbledText) {
    return `${quoteValue(garbledText)} may be garbled. Check it, then save the file as XLSX or CSV UTF-8.`;
  }

  const identifiers = [values.studentNumber, values.cardCode];
  const formattedNumber = identifiers.find((text) =>
    FORMATTED_NUMBER_PATTERN.test(text.replaceAll(' ', '')),
  );
  if (formattedNumber) {
    return `${quoteValue(formattedNumber)} was reformatted as a number. Format the column as text and enter it again.`;
  }
  if (CARD_NOTE_PATTERN.test(values.cardCode) && !NO_CARD_PATTERN.test(values.cardCode)) {
    return `${quoteValue(values.cardCode)} isn't a card code. Enter only the code, or leave the cell empty.`;
  }
  return null;
}

function quoteValue(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `"${text.slice(0, MAX_QUOTED_LENGTH)}…"` : `"${text}"`;
}
