import {createMonitoredSite, toReadings} from '__tests__/support/monitoredSite';
import {BUILT_IN_RULES} from 'domain/alerts/builtInRules';
import {HOUR_MS, MINUTE_MS} from 'domain/time';

const HOT = {roof: {temp_c: 75}};
const COOL = {roof: {temp_c: 60}};
const DEVIATION_RULE = {metric: 'power_kw', operator: 'deviation_pct', threshold: 20};
const SHORTFALL = {roof: {power_kw: 5, expected_power_kw: 8}};

/** Returns `values` every 5 min for `durationMin`, up to and including `end`. */
function listReadings(values, end, durationMin) {
  return Array.from({length: durationMin / 5 + 1}, (_, index) =>
    toReadings(values, end - index * 5 * MINUTE_MS),
  ).flat();
}

async function createSiteWithRule(rule = {}, siteOptions = {}) {
  const site = await createMonitoredSite({roof: {capacityKw: 10}}, siteOptions);
  return {...site, ruleId: await site.saveRule('roof', rule)};
}

it('names a component with its machine', async () => {
  const site = await createMonitoredSite({
    turbine: {type: 'wind', name: 'Turbine 3'},
    gearbox: {type: 'component', name: 'Gearbox', parentId: 'turbine'},
  });

  await site.send({gearbox: {fault_code: 7}});

  expect(await site.listAlerts()).toMatchObject([{assetName: 'Turbine 3 › Gearbox'}]);
});

it.each([
  {name: 'normal output', startHour: 0, values: {power_kw: 8, expected_power_kw: 8}},
  {name: 'a solar night', startHour: 12, values: {power_kw: 0, expected_power_kw: 0}},
])('leaves the stored progress unchanged during $name', async ({startHour, values}) => {
  const site = await createSiteWithRule();
  site.advanceMin(startHour * 60);
  const {rules, fault} = (await site.getAsset('roof')).monitoring;

  await site.sendFor(10, {roof: {...values, temp_c: 40, fault_code: 0}});

  expect((await site.getAsset('roof')).monitoring).toMatchObject({rules, fault});
});

describe('a threshold rule', () => {
  it('opens nothing before its duration has passed', async () => {
    const site = await createSiteWithRule();
    await site.sendFor(10, HOT);

    expect(await site.listAlerts()).toEqual([]);
  });

  it('opens an alert with its evidence after the duration', async () => {
    const site = await createSiteWithRule();
    const startedAt = site.clock.now();
    await site.sendFor(15, HOT);

    expect(await site.listAlerts()).toMatchObject([
      {
        kind: 'threshold',
        state: 'open',
        ruleId: site.ruleId,
        assetName: 'roof',
        siteName: 'Mill Lane',
        startedAt,
        openedAt: site.clock.now(),
        evidence: {value: 75},
        rule: {threshold: 70, durationMin: 15},
      },
    ]);
  });

  it.each([
    {severity: 'info', status: 'ok'},
    {severity: 'warning', status: 'warning'},
    {severity: 'critical', status: 'fault'},
  ])('gives asset and site the status $status for severity $severity', async ({severity, status}) => {
    const site = await createSiteWithRule({durationMin: 0, severity});
    await site.send(HOT);

    expect((await site.getAsset('roof')).status).toBe(status);
    expect(await site.getSummary()).toMatchObject({status, openAlertCount: 1});
  });

  it('opens one alert for a value that flaps around the threshold for an hour', async () => {
    const site = await createSiteWithRule({durationMin: 0});
    for (let index = 0; index <= 12; index++) {
      await site.send({roof: {temp_c: index % 2 === 0 ? 70.1 : 69.9}});
      site.advanceMin(5);
    }

    expect(await site.listAlerts()).toMatchObject([{state: 'open'}]);
  });

  it('resolves the alert once the condition has been clear for 15 min', async () => {
    const site = await createSiteWithRule({durationMin: 0});
    await site.send(HOT);
    site.advanceMin(5);
    await site.sendFor(10, COOL);
    expect(await site.listAlerts()).toMatchObject([{state: 'open'}]);

    await site.sendFor(5, COOL);

    expect(await site.listAlerts()).toMatchObject([
      {state: 'resolved', resolution: 'cleared', events: [{type: 'opened'}, {type: 'resolved', actor: null}]},
    ]);
    expect(await site.getSummary()).toMatchObject({status: 'ok', openAlertCount: 0});
  });

  it('opens a new alert when the condition recurs, also within one request', async () => {
    const site = await createSiteWithRule({durationMin: 0});
    const now = site.clock.now();
    await site.ingest([
      ...toReadings(HOT, now - 25 * MINUTE_MS),
      ...listReadings(COOL, now - 5 * MINUTE_MS, 15),
      ...toReadings(HOT, now),
    ]);

    expect(await site.listAlerts()).toMatchObject([{state: 'resolved'}, {state: 'open'}]);
  });

  it('restarts the duration after a gap', async () => {
    const site = await createSiteWithRule();
    await site.sendFor(10, HOT);
    site.advanceMin(20);
    await site.sendFor(10, HOT);

    expect(await site.listAlerts()).toEqual([]);
  });

  it('is not evaluated while it is switched off', async () => {
    const site = await createSiteWithRule({durationMin: 0, enabled: false});
    await site.send(HOT);

    expect(await site.listAlerts()).toEqual([]);
  });

  it('raises nothing for an import', async () => {
    const site = await createSiteWithRule();
    await site.ingest(listReadings(HOT, site.clock.now(), 30), {isImport: true});
    site.advanceMin(20);
    await site.runDueTasks();

    expect(await site.listAlerts()).toEqual([]);
  });

  it('raises nothing for readings older than 24 h', async () => {
    const site = await createSiteWithRule();
    await site.ingest(listReadings(HOT, site.clock.now() - 25 * HOUR_MS, 30));
    await site.runDueTasks();

    expect(await site.listAlerts()).toEqual([]);
  });
});

describe('a deviation rule', () => {
  it('opens an alert for 5 kW against an expected 8 kW over 15 min', async () => {
    const site = await createSiteWithRule(DEVIATION_RULE);
    await site.sendFor(15, SHORTFALL);

    expect(await site.listAlerts()).toMatchObject([
      {
        kind: 'deviation',
        evidence: {value: 5, expectedKw: 8, expectationSource: 'reported'},
        lostEnergyKwh: expect.closeTo(0.75),
      },
    ]);
  });

  it('keeps the running loss on the asset and stores it when the alert is resolved', async () => {
    const site = await createSiteWithRule(DEVIATION_RULE);
    await site.sendFor(30, SHORTFALL);
    const [{id, lostEnergyKwh}] = (await site.getAsset('roof')).unresolvedAlerts;
    await site.run('resolveAlert', {alertId: id});

    expect(lostEnergyKwh).toBeCloseTo(1.5);
    expect(await site.listAlerts()).toMatchObject([{lostEnergyKwh}]);
  });

  it('is not evaluated below 5% of capacity', async () => {
    const site = await createSiteWithRule(DEVIATION_RULE);
    await site.sendFor(20, {roof: {power_kw: 0, expected_power_kw: 0.2}});

    expect(await site.listAlerts()).toEqual([]);
  });

  it('keeps its alert open while it is not evaluated', async () => {
    const site = await createSiteWithRule(DEVIATION_RULE);
    await site.sendFor(15, SHORTFALL);
    site.advanceMin(5);
    await site.sendFor(20, {roof: {power_kw: 0.2, expected_power_kw: 0.2}});

    expect(await site.listAlerts()).toMatchObject([{state: 'open'}]);
  });

  it('compares with a peer whose hour of readings came in an earlier request', async () => {
    const site = await createMonitoredSite({roof: {}, hall: {}});
    await site.saveRule('roof', DEVIATION_RULE);
    await site.ingest(listReadings({hall: {power_kw: 4}}, site.clock.now(), 60));
    await site.ingest(listReadings({roof: {power_kw: 2}}, site.clock.now(), 60));

    expect(await site.listAlerts()).toMatchObject([
      {assetId: 'roof', evidence: {expectationSource: 'peers'}},
    ]);
  });

  it('judges a parent without a data source by the sum of its components', async () => {
    const site = await createMonitoredSite({
      roof: {sourceId: '', capacityKw: 10},
      east: {type: 'component', parentId: 'roof'},
      west: {type: 'component', parentId: 'roof'},
    });
    await site.saveRule('roof', DEVIATION_RULE);
    await site.sendFor(15, {east: {power_kw: 4, poa_irradiance_w_m2: 950}, west: {power_kw: 0.5}});

    expect(await site.listAlerts()).toMatchObject([
      {assetId: 'roof', evidence: {value: 4.5, expectationSource: 'weather'}},
    ]);
    expect((await site.getSummary()).worstAsset).toMatchObject({id: 'roof', status: 'warning'});
  });

  it('raises nothing while a full battery curtails an off-grid site', async () => {
    const site = await createMonitoredSite(
      {roof: {capacityKw: 10}, battery: {type: 'battery'}},
      {site: {isOffGrid: true}},
    );
    await site.saveRule('roof', DEVIATION_RULE);
    await site.sendFor(20, {...SHORTFALL, battery: {soc_pct: 100}});

    expect(await site.listAlerts()).toEqual([]);
  });
});

describe('the built-in rules', () => {
  it('open an outage alert for each of two roofs that fail together at noon', async () => {
    const site = await createMonitoredSite({east: {}, west: {}});
    await site.sendFor(BUILT_IN_RULES.outage.durationMin, {east: {power_kw: 0}, west: {power_kw: 0}});

    const alerts = await site.listAlerts();
    expect(alerts).toMatchObject(Array(2).fill({kind: 'outage', severity: 'critical'}));
    expect(alerts.map(({assetId}) => assetId).sort()).toEqual(['east', 'west']);
  });

  it('open an alert for a battery that stays low', async () => {
    const site = await createMonitoredSite({battery: {type: 'battery'}});
    await site.sendFor(BUILT_IN_RULES.low_charge.durationMin, {battery: {soc_pct: 3}});

    expect(await site.listAlerts()).toMatchObject([{kind: 'threshold', rule: {metric: 'soc_pct'}}]);
  });
});

describe('a fault code', () => {
  it('opens one critical alert at once', async () => {
    const site = await createMonitoredSite({roof: {}});
    await site.sendFor(10, {roof: {fault_code: 17}});

    expect(await site.listAlerts()).toMatchObject([
      {kind: 'fault', severity: 'critical', evidence: {value: 17}},
    ]);
    expect((await site.getAsset('roof')).status).toBe('fault');
  });

  it('clears when a 0 is sent only once and power goes on', async () => {
    const site = await createMonitoredSite({roof: {}});
    await site.send({roof: {fault_code: 17}});
    site.advanceMin(5);
    await site.send({roof: {fault_code: 0}});
    await site.sendFor(15, {roof: {power_kw: 3}});

    expect(await site.listAlerts()).toMatchObject([{resolution: 'cleared'}]);
  });
});
