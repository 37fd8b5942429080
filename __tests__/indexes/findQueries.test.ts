import ts from 'typescript';

import {createProgram} from './support/createProgram';
import {findQueries} from './support/findQueries';
import {describeQuery} from './support/queryShape';

const FILE_NAME = ts.sys.resolvePath('example.ts');
const IMPORTS = "import {collection, or, orderBy, query, where} from 'firebase/firestore';";

function analyseSource(source) {
  const readFile = fileName => (fileName === FILE_NAME ? IMPORTS + source : '');
  const {queries, errors} = findQueries(createProgram([FILE_NAME], readFile));
  return {descriptions: [...new Set(queries.map(({query}) => describeQuery(query)))], errors};
}

it.each([
  {
    name: 'a method chain',
    source: "db.collectionGroup('a').where('x', '==', 1).limit(5).orderBy('y', 'desc').get();",
    expected: ['COLLECTION_GROUP a, where x ==, orderBy y DESCENDING'],
  },
  {
    name: 'a collection from a helper with rest parameters',
    source: `function getCollection(...segments) { return collection(db, 'root', ...segments); }
      query(getCollection('a', id, 'b'), where('x', '>', 1));`,
    expected: ['COLLECTION b, where x >'],
  },
  {
    name: 'an optional constraint',
    source: "query(collection(db, 'a'), ...(isSet ? [where('x', '==', 1)] : []), orderBy('y'));",
    expected: ['COLLECTION a, where x ==, orderBy y ASCENDING', 'COLLECTION a, orderBy y ASCENDING'],
  },
  {
    name: 'a reassigned variable',
    source: "let q = db.collection('a'); if (isSet) { q = q.where('x', '==', 1); } q.orderBy('y');",
    expected: [
      'COLLECTION a, where x ==',
      'COLLECTION a, orderBy y ASCENDING',
      'COLLECTION a, where x ==, orderBy y ASCENDING',
    ],
  },
  {
    name: 'a parameter with two callers',
    source: `function readRows({rows}) { rows.orderBy('y').get(); }
      readRows({rows: db.collection('a')}); readRows({rows: db.collection('b')});`,
    expected: ['COLLECTION a, orderBy y ASCENDING', 'COLLECTION b, orderBy y ASCENDING'],
  },
])('follows $name', ({source, expected}) => {
  expect(analyseSource(source)).toEqual({descriptions: expected, errors: []});
});

it.each([
  {name: 'a computed field path', source: "db.collection('a').where(`x.${key}`, '==', 1);"},
  {name: 'an unknown collection', source: "export function readRows(rows) { rows.where('x', '==', 1); }"},
  {name: 'a disjunction', source: "query(collection(db, 'a'), or(where('x', '==', 1)));"},
  {
    name: 'a constraint that is pushed to a list',
    source: "const list = []; list.push(where('x', '==', 1)); query(collection(db, 'a'), ...list);",
  },
])('reports an error for $name', ({source}) => {
  expect(analyseSource(source).errors).not.toEqual([]);
});
