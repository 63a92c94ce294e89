import { requestSchemas, type CallableName, type CallableRequest } from '@skaftin/domain/callables';
import { RefusalError } from '@skaftin/domain/refusals';
import { ValidationError, type AnyObjectSchema } from 'yup';
import { copyRequestData } from './copyRequestData';

/** Validates `data` without coercion and returns it without unknown fields. */
export function validateRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  const schema: AnyObjectSchema = requestSchemas[name];
  const request = copyRequestData(data ?? null);
  try {
    schema.validateSync(request, { strict: true });
    return schema.cast(request, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // `error.message` can quote the value, which may be a password or an account number.
    const field = error.path || 'request';
    throw new RefusalError('invalid_request', `${field} failed the ${error.type} check`, { field });
  }
}
