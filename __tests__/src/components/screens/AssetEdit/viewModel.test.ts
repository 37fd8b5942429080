import {
  listParentOptions,
  listRemovedItems,
  listReportingOptions,
  suggestSourceId,
} from 'src/components/screens/AssetEdit/viewModel';

/** Assets "1" to `depth`, each the parent of the next. */
function buildChain(depth) {
  return Array.from({length: depth}, (_, index) => ({
    id: String(index + 1),
    parentId: index === 0 ? null : String(index),
    name: `Level ${index + 1}`,
    type: 'component',
  }));
}

it('suggests a source ID that the site does not use', () => {
  expect(suggestSourceId('heat_pump', [{sourceId: 'heat-pump-1'}])).toBe('heat-pump-2');
});

it('offers neither the asset nor its components as its parent', () => {
  expect(listParentOptions('2', buildChain(3)).map(({value}) => value)).toEqual([null, '1']);
});

it('offers no parent at the deepest level', () => {
  expect(listParentOptions('new', buildChain(8)).at(-1).value).toBe('7');
});

it('counts the components at every level that a deletion removes', () => {
  expect(listRemovedItems('1', buildChain(4))).toContain('3 components');
});

it('lists a stored offline timeout that is not a preset', () => {
  expect(listReportingOptions(90).at(-1)).toMatchObject({
    value: 90,
    description: 'Offline after 1 h 30 min of silence',
  });
});
