import ts from 'typescript';

import {createProgram} from './support/createProgram';
import {findQueries} from './support/findQueries';
import {findMissingIndex} from './support/indexCoverage';
import {describeQuery} from './support/queryShape';

// The emulator runs any query, so a missing index would otherwise show only in production.
const configuration = JSON.parse(ts.sys.readFile('firestore.indexes.json'));
const {queries, errors} = findQueries(
  createProgram(
    ['src/networking', 'functions/src', 'functions/scripts'].flatMap(directory =>
      ts.sys.readDirectory(ts.sys.resolvePath(directory), ['.ts']),
    ),
  ),
);

it.each(['src/networking/', 'functions/src/'])('finds queries in %s', directory => {
  expect(queries.some(({location}) => location.startsWith(directory))).toBe(true);
});

it('can analyse every query', () => {
  expect(errors).toEqual([]);
});

it('has an index in firestore.indexes.json for every query', () => {
  const failures = queries.flatMap(({location, query}) => {
    const fields = findMissingIndex(configuration, query);
    return fields ? `${location}: ${describeQuery(query)} needs ${JSON.stringify(fields)}` : [];
  });

  expect([...new Set(failures)]).toEqual([]);
});
