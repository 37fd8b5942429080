import {DOCUMENT_ID_PATH, type Direction, type QueryScope, type QueryShape} from './queryShape';

interface IndexMode {
  order?: Direction;
  arrayConfig?: 'CONTAINS';
}

interface IndexField extends IndexMode {
  fieldPath: string;
}

/** The content of firestore.indexes.json. */
export interface IndexConfiguration {
  indexes: {collectionGroup: string; queryScope: QueryScope; fields: IndexField[]}[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (IndexMode & {queryScope?: QueryScope})[];
  }[];
}

const AUTOMATIC_INDEXES: IndexConfiguration['fieldOverrides'][number]['indexes'] = [
  {order: 'ASCENDING'},
  {order: 'DESCENDING'},
  {arrayConfig: 'CONTAINS'},
];
const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

function getEqualityFields({filters}: QueryShape): IndexField[] {
  return filters.flatMap(({fieldPath, operator}): IndexField[] => {
    if (ARRAY_OPERATORS.includes(operator)) {
      return [{fieldPath, arrayConfig: 'CONTAINS'}];
    }
    return EQUALITY_OPERATORS.includes(operator) && fieldPath !== DOCUMENT_ID_PATH ? [{fieldPath}] : [];
  });
}

/** Firestore sorts by the explicit orders, then by the other range fields by name, then by document id. */
function getSortFields({filters, orders, isReversed}: QueryShape): IndexField[] {
  const lastDirection = orders.at(-1)?.direction ?? 'ASCENDING';
  const rangePaths = filters
    .filter(({operator}) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator))
    .map(({fieldPath}) => fieldPath)
    .filter(fieldPath => !orders.some(order => order.fieldPath === fieldPath));
  const fields = [
    ...orders,
    ...[...new Set(rangePaths)].sort().map(fieldPath => ({fieldPath, direction: lastDirection})),
  ].map(({fieldPath, direction}): IndexField => {
    return {fieldPath, order: (direction === 'ASCENDING') === isReversed ? 'DESCENDING' : 'ASCENDING'};
  });
  // Every index ends with the document id, in the direction of its last field.
  const isIdImplied =
    fields.at(-1)?.fieldPath === DOCUMENT_ID_PATH &&
    fields.at(-1)?.order === (fields.at(-2)?.order ?? 'ASCENDING');
  return isIdImplied ? fields.slice(0, -1) : fields;
}

/** An override applies to its field and that field's subfields; `*` applies to the whole collection. */
function listSingleFieldIndexes(
  {fieldOverrides}: IndexConfiguration,
  {collectionId, scope}: QueryShape,
  fieldPath: string,
): IndexField[][] {
  const segments = fieldPath.split('.');
  const pathsBySpecificity = [
    ...segments.map((_, index) => segments.slice(0, segments.length - index).join('.')),
    '*',
  ];
  const [override] = pathsBySpecificity.flatMap(path =>
    fieldOverrides.filter(entry => entry.collectionGroup === collectionId && entry.fieldPath === path),
  );
  return (override?.indexes ?? (fieldPath === DOCUMENT_ID_PATH ? [] : AUTOMATIC_INDEXES))
    .filter(({queryScope = 'COLLECTION'}) => queryScope === scope)
    .map(({order, arrayConfig}) => [{fieldPath, order, arrayConfig}]);
}

function isSameEqualityField(a: IndexField, b: IndexField): boolean {
  return a.fieldPath === b.fieldPath && a.arrayConfig === b.arrayConfig;
}

/**
 * Returns the fields of an index that `query` lacks, or null. Firestore merges the indexes that end with the
 * query's sort fields and start with its equality fields, provided that together they have all of those.
 */
export function findMissingIndex(configuration: IndexConfiguration, query: QueryShape): IndexField[] | null {
  const equalityFields = getEqualityFields(query);
  const sortFields = getSortFields(query);
  const requiredFields = [...equalityFields, ...sortFields];
  if (requiredFields.length === 0) {
    return null;
  }
  const prefixes = [
    ...configuration.indexes
      .filter(index => index.collectionGroup === query.collectionId && index.queryScope === query.scope)
      .map(({fields}) => fields),
    ...requiredFields.flatMap(({fieldPath}) => listSingleFieldIndexes(configuration, query, fieldPath)),
  ].flatMap(fields => {
    const prefix = fields.slice(0, Math.max(0, fields.length - sortFields.length));
    const isUsable =
      prefix.every(field => equalityFields.some(other => isSameEqualityField(field, other))) &&
      sortFields.every(({fieldPath, order}, index) => {
        const field = fields.at(prefix.length + index);
        return field?.fieldPath === fieldPath && field.order === order;
      });
    return isUsable ? [prefix] : [];
  });
  const isCovered =
    prefixes.length > 0 &&
    equalityFields.every(field => prefixes.flat().some(other => isSameEqualityField(field, other)));
  return isCovered
    ? null
    : requiredFields.map(field => (field.arrayConfig ? field : {order: 'ASCENDING', ...field}));
}
