import {assetSettingsSchema, DEFAULT_ASSET_SETTINGS} from 'domain/assets/schemas';

const SETTINGS = {...DEFAULT_ASSET_SETTINGS, type: 'solar', name: 'Main roof', capacityKw: 10};

it.each([
  {path: 'name', change: {name: '  '}},
  {path: 'name', change: {name: 'x'.repeat(81)}},
  {path: 'name', change: {name: 'Two\nlines'}},
  {path: 'capacityKw', change: {capacityKw: 0}},
  {path: 'capacityKw', change: {capacityKw: null}},
  {path: 'capacityKw', change: {capacityKw: Infinity}},
  {path: 'meterRole', change: {type: 'meter'}},
  {path: 'tiltDeg', change: {tiltDeg: 91}},
  {path: 'offlineTimeoutMin', change: {offlineTimeoutMin: 14}},
  {path: 'parentId', change: {parentId: 'a/b'}},
])('refuses $change on the field $path', async ({path, change}) => {
  await expect(assetSettingsSchema.validate({...SETTINGS, ...change})).rejects.toMatchObject({path});
});

it('accepts a name of 80 characters', () => {
  expect(assetSettingsSchema.isValidSync({...SETTINGS, name: 'x'.repeat(80)})).toBe(true);
});

it('clears the fields of another type, valid or not', () => {
  const settings = {...SETTINGS, type: 'wind', tiltDeg: NaN, isNightStandbyEnabled: true, hubHeightM: 80};

  expect(assetSettingsSchema.validateSync(settings)).toMatchObject({
    tiltDeg: null,
    isNightStandbyEnabled: false,
    hubHeightM: 80,
  });
});
