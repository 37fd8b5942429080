import {createMonitoredSite, toReadings} from '__tests__/support/monitoredSite';
import {BUILT_IN_RULES} from 'domain/alerts/builtInRules';
import {MINUTE_MS} from 'domain/time';

const RUNNING = {power_kw: 8, expected_power_kw: 8};
const DERATED = {power_kw: 4, expected_power_kw: 8};
const STOPPED = {power_kw: 0, expected_power_kw: 8};

async function createTurbineSite() {
  const site = await createMonitoredSite({turbine: {type: 'wind', capacityKw: 10}});
  return {
    ...site,
    /** Sends the next `durationMin` of readings, 5 min apart, in one request. */
    async sendBatch(durationMin, values) {
      const start = site.clock.now();
      site.advanceMin(durationMin);
      const times = Array.from({length: durationMin / 5}, (_, index) => start + (index + 1) * 5 * MINUTE_MS);
      await site.ingest(times.flatMap(ts => toReadings({turbine: values}, ts)));
    },
    listAlertKinds: async () => (await site.listAlerts()).map(({kind}) => kind),
  };
}

it('opens only the fault alert of a machine that stops with a fault code', async () => {
  const site = await createTurbineSite();
  await site.sendBatch(30, RUNNING);
  await site.sendBatch(60, {...STOPPED, fault_code: 214});
  await site.sendBatch(180, STOPPED);

  expect(await site.listAlertKinds()).toEqual(['fault']);
});

it('opens only the outage alert of a machine that stops without one', async () => {
  const site = await createTurbineSite();
  await site.sendBatch(240, STOPPED);

  expect(await site.listAlertKinds()).toEqual(['outage']);
});

it('resolves each alert when a more specific one opens', async () => {
  const site = await createTurbineSite();
  await site.sendBatch(120, DERATED);
  await site.sendBatch(60, STOPPED);
  await site.send({turbine: {fault_code: 214}});

  const [deviation, outage, fault] = await site.listAlerts();
  expect(deviation).toMatchObject({kind: 'deviation', resolution: 'superseded', supersededBy: outage.id});
  expect(outage).toMatchObject({kind: 'outage', resolution: 'superseded', supersededBy: fault.id});
  expect(await site.getSummary()).toMatchObject({openAlertCount: 1});
});

it('counts each lost kilowatt-hour in one alert', async () => {
  const site = await createTurbineSite();
  await site.sendBatch(125, DERATED);
  await site.sendBatch(60, STOPPED);
  await site.sendBatch(60, {...STOPPED, fault_code: 214});

  const [deviation, outage] = await site.listAlerts();
  const [fault] = (await site.getAsset('turbine')).unresolvedAlerts;
  expect(deviation.lostEnergyKwh + outage.lostEnergyKwh + fault.lostEnergyKwh).toBeCloseTo(2 * 4 + 2 * 8);
});

it('opens no outage alert while a machine restarts after its fault', async () => {
  const site = await createTurbineSite();
  await site.sendBatch(120, {...STOPPED, fault_code: 214});
  await site.sendBatch(30, {...STOPPED, fault_code: 0});
  await site.sendBatch(30, RUNNING);

  expect(await site.listAlerts()).toMatchObject([{kind: 'fault', resolution: 'cleared'}]);
});

it('opens an outage alert when a machine stays stopped after its fault', async () => {
  const site = await createTurbineSite();
  await site.sendBatch(120, {...STOPPED, fault_code: 214});
  await site.sendBatch(120, {...STOPPED, fault_code: 0});

  expect(await site.listAlerts()).toMatchObject([{isResolved: true}, {kind: 'outage', isResolved: false}]);
});

it('opens an outage alert when a machine stops after running with a fault code', async () => {
  const site = await createTurbineSite();
  await site.sendBatch(60, {...RUNNING, fault_code: 3});
  await site.sendBatch(120, {...STOPPED, fault_code: 3});

  expect(await site.listAlertKinds()).toEqual(['fault', 'outage']);
});

it('opens the alert of a manager’s own rule beside a fault', async () => {
  const site = await createTurbineSite();
  const ruleId = await site.saveRule('turbine', {
    metric: 'power_kw',
    operator: 'deviation_pct',
    threshold: 20,
  });
  await site.sendBatch(120, {...STOPPED, fault_code: 214});

  expect(await site.listAlerts()).toMatchObject([{kind: 'fault'}, {ruleId, isResolved: false}]);
});

it('does not supersede a rule of higher severity', async () => {
  const site = await createTurbineSite();
  await site.saveRule('turbine', {...BUILT_IN_RULES.outage, ruleId: 'turbine_outage', severity: 'info'});
  await site.sendBatch(120, STOPPED);

  expect(await site.listAlertKinds()).toEqual(['outage', 'deviation']);
});
