import { RefusalError } from '@skaftin/domain/refusals';

const MAX_DEPTH = 4;
const MAX_ENTRY_COUNT = 32;
const MAX_STRING_LENGTH = 4096;
/** The one field that may exceed `MAX_STRING_LENGTH`. Its schema sets its limit. */
const FILE_FIELD = 'fileBase64';
const LONE_SURROGATE_PATTERN = /\p{Cs}/u;

/**
 * Refuses oversized JSON, and JSON that makes yup throw instead of report, such as a `constructor`
 * key or deep nesting. Returns a copy, because the callable transport turns a `__proto__` key into
 * the prototype of `value`.
 */
export function copyRequestData(value: unknown, path: string[] = []): unknown {
  const field = path.join('.') || 'request';
  const createRefusal = (rule: string) =>
    new RefusalError('invalid_request', `${field} must ${rule}`, { field });

  if (typeof value === 'string') {
    if (value.length > MAX_STRING_LENGTH && field !== FILE_FIELD) {
      throw createRefusal(`have at most ${MAX_STRING_LENGTH} characters`);
    }
    if (LONE_SURROGATE_PATTERN.test(value)) throw createRefusal('have no lone surrogate');
  }
  if (typeof value !== 'object' || value === null) return value;

  const entries = Object.entries(value);
  if (path.length >= MAX_DEPTH) throw createRefusal(`be within ${MAX_DEPTH} levels of nesting`);
  if (entries.length > MAX_ENTRY_COUNT) {
    throw createRefusal(`have at most ${MAX_ENTRY_COUNT} entries`);
  }
  if (entries.some(([key]) => key in Object.prototype)) {
    throw createRefusal('have no key of Object.prototype');
  }

  const copies = entries.map(([key, item]) => [key, copyRequestData(item, [...path, key])]);
  return Array.isArray(value) ? copies.map(([, item]) => item) : Object.fromEntries(copies);
}
