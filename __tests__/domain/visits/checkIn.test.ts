import {buildTestSite} from '__tests__/support/sites';
import {checkProximity, checkQrCode, verifyCheckIn} from 'domain/visits/checkIn';
import {calculateDistanceM, getGeofence} from 'domain/visits/geofence';
import {offsetPosition} from 'src/device/mapViewport';

const site = buildTestSite();
const buildFix = (eastM: number, accuracyM = 8) => ({
  ...offsetPosition(site, {eastM, northM: 0}),
  accuracyM,
  ts: 0,
});

it('measures across the antimeridian', () => {
  expect(calculateDistanceM({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995})).toBeCloseTo(111.2, 1);
});

it.each([
  {distanceM: 149, accuracyM: 100, expected: 'within'},
  {distanceM: 151, accuracyM: 8, expected: 'too_far'},
  {distanceM: 0, accuracyM: 101, expected: 'inaccurate'},
  {distanceM: 0, accuracyM: -1, expected: 'inaccurate'},
])('finds $distanceM m at an accuracy of $accuracyM m $expected', ({distanceM, accuracyM, expected}) => {
  expect(checkProximity(getGeofence(site), buildFix(distanceM, accuracyM))).toBe(expected);
});

it.each([
  {text: site.qrCode, expected: 'match'},
  {text: buildTestSite().qrCode, expected: 'other_site'},
  {text: 'https://example.com/manual', expected: 'not_a_site_code'},
])('tells a code that is $expected', ({text, expected}) => {
  expect(checkQrCode(site, text)).toBe(expected);
});

it.each([
  {method: 'qr', code: site.qrCode, fix: buildFix(20), isVerified: true, isPositionConfirmed: true},
  {method: 'qr', code: site.qrCode, fix: buildFix(5000), isVerified: true, isPositionConfirmed: false},
  {method: 'qr', code: 'fieldwatt:old', fix: buildFix(20), isVerified: false, isPositionConfirmed: true},
  {method: 'proximity', code: null, fix: buildFix(20), isVerified: true, isPositionConfirmed: true},
  {method: 'proximity', code: site.qrCode, fix: undefined, isVerified: false, isPositionConfirmed: false},
  {method: 'none', code: null, fix: buildFix(20), isVerified: false, isPositionConfirmed: false},
] as const)(
  'gives $method the verdict $isVerified when the position confirms it: $isPositionConfirmed',
  ({method, code, fix, ...expected}) => {
    expect(verifyCheckIn({checkInMethod: method, scannedQrCode: code}, site, fix)).toEqual(expected);
  },
);
