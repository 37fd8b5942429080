import {DEFAULT_SITE_SETTINGS, siteSettingsSchema} from 'domain/sites/schemas';

const SETTINGS = {...DEFAULT_SITE_SETTINGS, name: 'Harbour', lat: 0, lng: 0, timezone: 'UTC'};
const TARIFF = {effectiveFrom: '2026-01-01', importPricePerKwh: 0.3, exportPricePerKwh: 0};

it.each([
  {path: 'lat', change: {lat: 90.1}},
  {path: 'lng', change: {lng: null}},
  {path: 'geofenceRadiusM', change: {geofenceRadiusM: 150.5}},
  {path: 'currency', change: {currency: '€'}},
  {path: 'co2KgPerKwh', change: {co2KgPerKwh: 230}},
  {path: 'tariffs[0].effectiveFrom', change: {tariffs: [{...TARIFF, effectiveFrom: '2026-02-30'}]}},
  {path: 'tariffs[1].effectiveFrom', change: {tariffs: [TARIFF, TARIFF]}},
])('refuses $change on the field $path', async ({path, change}) => {
  await expect(siteSettingsSchema.validate({...SETTINGS, ...change})).rejects.toMatchObject({path});
});

it('keeps an export limit of zero', () => {
  expect(siteSettingsSchema.validateSync({...SETTINGS, exportLimitKw: 0}).exportLimitKw).toBe(0);
});

it('clears the export limit of an off-grid site', () => {
  expect(
    siteSettingsSchema.validateSync({...SETTINGS, isOffGrid: true, exportLimitKw: 5}).exportLimitKw,
  ).toBeNull();
});
