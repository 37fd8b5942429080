import {buildTestAlert} from '__tests__/support/alerts';
import {buildTestAsset, buildTestSite} from '__tests__/support/sites';
import {FIXED_START_TIME as NOW} from 'dev/clockState';
import {getUtcDate} from 'domain/time';
import {listFindings} from 'src/components/screens/Alert/diagnosis';

const ROOF = buildTestAsset({id: 'roof'});

function buildPeer(powerKw, expectedPowerKw = 8) {
  return buildTestAsset({
    name: 'Sports hall',
    status: 'ok',
    latestSamples: {power_kw: {ts: NOW, value: powerKw}},
    expected: {ts: NOW, expectedPowerKw, source: 'weather', modelVersion: '1', isCurtailed: false},
  });
}

function buildComponent(id, lostKwh, parentId = 'roof') {
  return buildTestAsset({
    id,
    name: id,
    type: 'component',
    parentId,
    energyToday: {date: getUtcDate(NOW), lostKwh},
  });
}

function diagnoseRoof(otherAssets, alertFields = {}) {
  const alert = buildTestAlert({kind: 'deviation', ...alertFields});
  return listFindings({alert, site: buildTestSite(), asset: ROOF, siteAssets: [ROOF, ...otherAssets]}, NOW);
}

it('rules out cloud when a peer is normal', () => {
  expect(diagnoseRoof([buildPeer(7.9)])).toEqual(['Sports hall is normal, so this isn’t cloud.']);
});

it('says so when the peers are low too', () => {
  expect(diagnoseRoof([buildPeer(4), buildPeer(5)])).toEqual([
    '2 similar assets here are low too, so look for a cause that they share.',
  ]);
});

it('does not judge a peer at night', () => {
  expect(diagnoseRoof([buildPeer(0, 0)])).toEqual([]);
});

it('does not explain a resolved alert by what a peer does now', () => {
  expect(diagnoseRoof([buildPeer(8)], {isResolved: true, resolvedAt: NOW})).toEqual([]);
});

it('names the deepest component that has most of the loss', () => {
  const components = [
    buildComponent('A', 1),
    buildComponent('B', 9),
    buildComponent('B1', 8, 'B'),
    buildComponent('B2', 1, 'B'),
  ];

  expect(diagnoseRoof(components)).toEqual(['B1 accounts for most of the shortfall.']);
});

it('names no component when they share the loss', () => {
  expect(diagnoseRoof([buildComponent('A', 5), buildComponent('B', 6)])).toEqual([]);
});
