import { requestSchemas } from '@skaftin/domain/callables';

const NULLABLE_FIELDS = [
  'registerAccount.studentNumber',
  'replaceCard.cardCode',
  'saveStudent.cardCode',
  'saveStudent.diningPlanId',
  'updateSettings.mealWindow.weekend',
];
const OPTIONAL_FIELD_PATTERN = /^updateSettings\.(?!idempotencyKey)\w+$/;
const ID_FIELD_PATTERN = /(\.id|Id|idempotencyKey|studentNumber|cursor)$/;

// `JSON.parse` makes `__proto__` an own key, where an object literal would set the prototype.
const RESERVED_KEY_OBJECTS = {
  'a constructor key': { constructor: 1 },
  'a __proto__ key': JSON.parse('{"__proto__": {"role": "admin"}}'),
  'toString and valueOf keys': { toString: 1, valueOf: 1 },
};

const INVALID_FOR_ANY_FIELD = {
  ...RESERVED_KEY_OBJECTS,
  'an empty array': [],
  'an empty object': {},
  'a long array': Array(1000).fill('lunch'),
  'deep nesting': JSON.parse('['.repeat(10_000) + ']'.repeat(10_000)),
};

const INVALID_BY_TYPE = {
  boolean: { 'a string': 'true', 'a number': 1 },
  object: { 'a string': '{}', 'a number': 1 },
  number: {
    'a negative number': -100,
    'a fraction': 5000.5,
    'one cent above the maximum': 1_000_000_000,
    'a huge number': 1e308,
    'a numeric string': '5000',
    'a boolean': true,
  },
  string: {
    'a number': 6001000417,
    'a boolean': true,
    'a long string': 'A'.repeat(5000),
    'a lone surrogate': 'ABCD\uD83D',
  },
};

const INVALID_IDS = {
  'an empty string': '',
  'a slash': 'wallets/0123456789abcdef',
  'a relative path': '..',
  'a reserved id': '__0123456789abcdef__',
};

/** Returns the fields of `request` that the callable declares. */
export function getDeclaredFields(name, request) {
  const declaredKeys = Object.keys(requestSchemas[name].fields);
  return Object.fromEntries(declaredKeys.map((key) => [key, request[key]]));
}

/** Returns the path and value of every field and array element of `parent`, at every depth. */
export function listFields(parent, parentPath = []) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

export function replaceField(parent, [key, ...remainingPath], value) {
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = remainingPath.length > 0 ? replaceField(parent[key], remainingPath, value) : value;
  return copy;
}

/** Returns `[description, data]` pairs, each of which differs from `request` by one fault. */
export function createInvalidRequests(name, request) {
  const nonObjects = [undefined, null, [], [request], 'text', 7, true].map((data) => [
    `request: ${JSON.stringify(data)}`,
    data,
  ]);
  const withReservedKey = Object.entries(RESERVED_KEY_OBJECTS).map(([description, keys]) => [
    `request: ${description}`,
    { ...request, ...keys },
  ]);
  const withInvalidField = listFields(request).flatMap(({ path, value }) => {
    const fieldName = [name, ...path].join('.');
    return Object.entries(getInvalidValues(fieldName, value)).map(([description, invalidValue]) => [
      `${fieldName}: ${description}`,
      replaceField(request, path, invalidValue),
    ]);
  });
  return [...nonObjects, ...withReservedKey, ...withInvalidField];
}

function getInvalidValues(fieldName, validValue) {
  // Each field that is null in a valid call is otherwise a string.
  const type = validValue === null ? 'string' : typeof validValue;
  const values = { ...INVALID_FOR_ANY_FIELD, ...INVALID_BY_TYPE[type] };
  if (ID_FIELD_PATTERN.test(fieldName)) Object.assign(values, INVALID_IDS);
  if (!OPTIONAL_FIELD_PATTERN.test(fieldName)) values.missing = undefined;
  if (validValue !== null && !NULLABLE_FIELDS.includes(fieldName)) values.null = null;
  if (fieldName.endsWith('.amountCents')) values.zero = 0;
  if (fieldName.endsWith('.fileBase64')) values['a long string'] = 'A'.repeat(14_000_000);
  return values;
}
