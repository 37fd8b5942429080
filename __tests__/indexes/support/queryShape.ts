export type Direction = 'ASCENDING' | 'DESCENDING';
export type QueryScope = 'COLLECTION' | 'COLLECTION_GROUP';

/** The parts of a query that decide which index it needs. */
export interface QueryShape {
  collectionId: string;
  scope: QueryScope;
  filters: {fieldPath: string; operator: string}[];
  orders: {fieldPath: string; direction: Direction}[];
  /** True after `limitToLast`, which runs the query in the opposite order. */
  isReversed: boolean;
}

export type Constraint = (query: QueryShape) => QueryShape;

export const DOCUMENT_ID_PATH = '__name__';

export function createQueryShape(collectionId: string, scope: QueryScope): QueryShape {
  return {collectionId, scope, filters: [], orders: [], isReversed: false};
}

export function createFilter(fieldPath: string, operator: string): Constraint {
  return query => ({...query, filters: [...query.filters, {fieldPath, operator}]});
}

export function createOrder(fieldPath: string, directionName: string): Constraint {
  const direction = directionName === 'desc' ? 'DESCENDING' : 'ASCENDING';
  return query => ({...query, orders: [...query.orders, {fieldPath, direction}]});
}

export function describeQuery({collectionId, scope, filters, orders}: QueryShape): string {
  return [
    `${scope} ${collectionId}`,
    ...filters.map(({fieldPath, operator}) => `where ${fieldPath} ${operator}`),
    ...orders.map(({fieldPath, direction}) => `orderBy ${fieldPath} ${direction}`),
  ].join(', ');
}
