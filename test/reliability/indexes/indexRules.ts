type IndexMode = 'ASCENDING' | 'DESCENDING' | 'CONTAINS';

/** The parts of a query or aggregation that decide which index it needs. */
export interface QueryShape {
  collectionName: string;
  /** `in` counts as `equality`. */
  filters: { field: string; kind: 'equality' | 'contains' | 'range' }[];
  orderBy: { field: string; mode: IndexMode }[];
  /** The fields of `sum` and `average`. `count` has none. */
  aggregatedFields: string[];
}

interface IndexField {
  field: string;
  mode: IndexMode;
}

export const DOCUMENT_ID_FIELD = '__name__';

/** Returns a name such as `payments(status ASCENDING, expiresAt ASCENDING)`. */
function formatIndex(collectionName: string, fields: IndexField[]): string {
  return `${collectionName}(${fields.map(formatField).join(', ')})`;
}

function formatField({ field, mode }: IndexField): string {
  return `${field} ${mode}`;
}

/**
 * An index lists the equality and array-contains fields in any order, and then the sort fields, the
 * other range fields and the aggregated fields.
 */
function getRequiredFields({ filters, orderBy, aggregatedFields }: QueryShape) {
  const getFields = (kind: string) =>
    filters
      .filter((filter) => filter.kind === kind)
      .map(({ field }) => field)
      .sort();
  const fields: IndexField[] = [];
  function addField(field: string, mode: IndexMode) {
    if (!fields.some((added) => added.field === field)) fields.push({ field, mode });
  }

  for (const field of getFields('equality')) addField(field, 'ASCENDING');
  for (const field of getFields('contains')) addField(field, 'CONTAINS');
  const prefixLength = fields.length;
  for (const { field, mode } of orderBy) addField(field, mode);
  for (const field of [...getFields('range'), ...aggregatedFields]) addField(field, 'ASCENDING');

  // Every index ends with the document id, in the direction of the field before it.
  const implicitMode = fields.at(-2)?.mode === 'DESCENDING' ? 'DESCENDING' : 'ASCENDING';
  const lastField = fields.at(-1);
  if (lastField?.field === DOCUMENT_ID_FIELD && lastField.mode === implicitMode) fields.pop();
  return { fields, prefixLength };
}

/** Applies Firestore's index rules to `configuration`, the content of a firestore.indexes.json. */
export function createIndexCatalogue(configuration) {
  const compositeIndexes = configuration.indexes.map(({ collectionGroup, fields }) => ({
    collectionName: collectionGroup,
    fields: fields.map((field) => ({ field: field.fieldPath, mode: getMode(field) })),
  }));

  function getMode({ order, arrayConfig }): IndexMode {
    return order ?? arrayConfig;
  }

  function hasSingleFieldIndex(collectionName: string, { field, mode }: IndexField): boolean {
    const findOverride = (path: string) =>
      configuration.fieldOverrides.find(
        ({ collectionGroup, fieldPath }) =>
          collectionGroup === collectionName && fieldPath === path,
      );
    const override = findOverride(field) ?? findOverride(field.split('.')[0]) ?? findOverride('*');
    return !override || override.indexes.map(getMode).includes(mode);
  }

  function findCompositeIndex(collectionName: string, fields: IndexField[], prefixLength: number) {
    function createKey(indexFields: IndexField[]): string {
      const names = indexFields.map(formatField);
      return [...names.slice(0, prefixLength).sort(), ...names.slice(prefixLength)].join();
    }
    return compositeIndexes.find(
      (index) =>
        index.collectionName === collectionName && createKey(index.fields) === createKey(fields),
    );
  }

  /** Stricter than Firestore, which can also merge composite indexes that share a sort order. */
  function getRequiredIndexes(query: QueryShape): { name: string; exists: boolean }[] {
    const { collectionName } = query;
    const { fields, prefixLength } = getRequiredFields(query);
    const hasOnlyEqualities =
      fields.length === prefixLength && query.filters.every(({ kind }) => kind === 'equality');

    if (fields.length === 1 || hasOnlyEqualities) {
      return fields.map((field) => ({
        name: formatIndex(collectionName, [field]),
        exists: hasSingleFieldIndex(collectionName, field),
      }));
    }
    const index = findCompositeIndex(collectionName, fields, prefixLength);
    return [{ name: formatIndex(collectionName, index?.fields ?? fields), exists: Boolean(index) }];
  }

  return {
    compositeIndexNames: compositeIndexes.map((index) =>
      formatIndex(index.collectionName, index.fields),
    ),
    getRequiredIndexes,
    hasSingleFieldIndex,
  };
}
