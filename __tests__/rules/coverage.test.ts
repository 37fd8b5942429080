import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

it('has a rules test for every collection that firestore.rules names', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const collectionIds = [...rules.matchAll(/match (\S+)/g)]
    .flatMap(([, pattern]) => pattern.split('/'))
    .filter(segment => /^\w+$/.test(segment) && !['databases', 'documents'].includes(segment));
  const testSource = readdirSync(__dirname, {recursive: true, encoding: 'utf8'})
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => readFileSync(path.join(__dirname, fileName), 'utf8'))
    .join('\n');

  expect(collectionIds.filter(id => !new RegExp(`['\`/]${id}/`).test(testSource))).toEqual([]);
});
