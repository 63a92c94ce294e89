import { object, type ObjectShape } from 'yup';
import { idempotencyKeySchema } from '../fieldSchemas';

/** The response of a callable that has nothing to report but success. */
export type EmptyResponse = Record<string, never>;

/** The response of a paged callable. Its request has a `cursor`, which is `null` at first. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The request schema of a callable that changes data: `fields` and an `idempotencyKey`. */
export function createMutationSchema<Fields extends ObjectShape>(fields: Fields) {
  return object({ ...fields, idempotencyKey: idempotencyKeySchema });
}

/** The response of a callable that exports a spreadsheet. */
export interface CsvFile {
  fileName: string;
  csv: string;
}
