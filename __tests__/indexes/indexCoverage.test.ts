import {findMissingIndex} from './support/indexCoverage';
import {createFilter, createOrder, createQueryShape} from './support/queryShape';

function createIndex(...fields) {
  return {
    collectionGroup: 'rows',
    queryScope: 'COLLECTION',
    fields: fields.map(([fieldPath, order = 'ASCENDING']) => ({fieldPath, order})),
  };
}

const EQUALS_A = createFilter('a', '==');
const EQUALS_B = createFilter('b', '==');
const NEWEST_FIRST = createOrder('ts', 'desc');

it.each([
  {name: 'equality filters without a composite index', constraints: [EQUALS_A, EQUALS_B], isCovered: true},
  {
    name: 'a range sorted by its own field',
    constraints: [createFilter('ts', '>'), NEWEST_FIRST],
    isCovered: true,
  },
  {
    name: 'equality and a range without an index',
    constraints: [EQUALS_A, createFilter('ts', '>')],
    isCovered: false,
  },
  {
    name: 'equality and an order with their index',
    constraints: [EQUALS_A, NEWEST_FIRST],
    indexes: [createIndex(['a'], ['ts', 'DESCENDING'])],
    isCovered: true,
  },
  {
    name: 'an index in the opposite direction',
    constraints: [EQUALS_A, NEWEST_FIRST],
    indexes: [createIndex(['a'], ['ts'])],
    isCovered: false,
  },
  {
    name: 'two indexes that merge',
    constraints: [EQUALS_A, EQUALS_B, NEWEST_FIRST],
    indexes: [createIndex(['a'], ['ts', 'DESCENDING']), createIndex(['b'], ['ts', 'DESCENDING'])],
    isCovered: true,
  },
  {
    name: 'an index with an unfiltered field',
    constraints: [EQUALS_A, NEWEST_FIRST],
    indexes: [createIndex(['a'], ['b'], ['ts', 'DESCENDING'])],
    isCovered: false,
  },
  {
    name: 'a collection group without an override',
    scope: 'COLLECTION_GROUP',
    constraints: [EQUALS_A],
    isCovered: false,
  },
  {
    name: 'a subfield of an exempt field',
    constraints: [createFilter('a.b', '==')],
    fieldOverrides: [{collectionGroup: 'rows', fieldPath: 'a', indexes: []}],
    isCovered: false,
  },
  {name: 'descending document ids', constraints: [createOrder('__name__', 'desc')], isCovered: false},
])(
  'reports isCovered $isCovered for $name',
  ({scope = 'COLLECTION', constraints, indexes = [], fieldOverrides = [], isCovered}) => {
    const query = constraints.reduce((shape, apply) => apply(shape), createQueryShape('rows', scope));

    expect(findMissingIndex({indexes, fieldOverrides}, query) === null).toBe(isCovered);
  },
);
