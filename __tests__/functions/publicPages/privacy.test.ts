import {randomUUID} from 'node:crypto';

import {listReadings, rollUp} from '__tests__/support/rollups';
import {NOTE_SECTIONS} from 'domain/notebooks/types';
import {PUBLIC_METRICS} from 'domain/publicPages/types';

import {createPublishedSite, findValue} from './support';

const EMAIL = 'ada@example.org';
const MARKUP = `"'></title><img src=x onerror=alert(1)>`;
const SUFFIXES = [
  '',
  '/embed',
  '?period=2026-06',
  '?period=2026',
  '/data.json',
  '/data.json?period=2026-06',
  '/data.json?period=2026',
];
const BUILDING_ASSETS = {
  roof: {},
  battery: {type: 'battery', storageCapacityKwh: 10},
  pump: {type: 'heat_pump'},
  grid: {type: 'meter', meterRole: 'grid'},
};

/** Returns every page, JSON reply and e-mail that a subscribed visitor gets, without their random parts. */
async function collectOutput(site) {
  const pages = await Promise.all(SUFFIXES.map(site.fetchText));
  const confirmationUrl = await site.requestSubscription(EMAIL);
  const confirmationPage = await (await fetch(confirmationUrl)).text();
  await fetch(confirmationUrl, {method: 'POST'});
  await site.runFirstUpdate();
  const mails = site.listMails(EMAIL);
  expect(mails).toHaveLength(2);
  const texts = [...pages, confirmationPage, ...mails.flatMap(({html, text}) => [html, text])];
  return texts.map(text =>
    text.replaceAll(site.pageUrl, 'PAGE').replace(/http\S+\/subscriptions\/\w+/g, 'LINK'),
  );
}

/** Sends this morning's readings: constant generation and charge, and the given flows. */
function sendMorning(site, {roof = 3, battery = 0, pump = 0, grid = 0}) {
  const morning = {start: '2026-06-16T08:00:00Z', end: '2026-06-16T11:00:00Z'};
  return rollUp(
    site,
    ...Object.entries({roof, battery, pump, grid}).map(([id, powerKw]) =>
      listReadings(id, 'power_kw', morning, powerKw),
    ),
    listReadings('battery', 'soc_pct', morning, 64),
  );
}

it('escapes markup in the names of the site and of every asset', async () => {
  const assets = Object.fromEntries(
    Object.entries(BUILDING_ASSETS).map(([id, asset]) => [id, {...asset, name: MARKUP}]),
  );
  const site = await createPublishedSite({assets, site: {name: MARKUP}, metrics: [...PUBLIC_METRICS]});
  await sendMorning(site, {});

  const documents = (await collectOutput(site)).filter(text => text.startsWith('<!doctype'));

  expect(documents).toHaveLength(7);
  for (const document of documents) {
    expect(document).toContain('&quot;&#39;&gt;&lt;/title&gt;&lt;img src=x');
    expect(document).not.toContain('<img');
  }
});

it('escapes markup in an address that the form shows again', async () => {
  const site = await createPublishedSite();

  const text = await (await site.postForm(MARKUP)).text();

  expect(text).toContain('value="&quot;&#39;&gt;');
  expect(text).not.toContain('<img');
});

it('publishes no notebook field and no detail of an asset, with every metric chosen', async () => {
  const details = {
    make: 'MARKER-make',
    model: 'MARKER-model',
    serial: 'MARKER-serial',
    firmware: 'MARKER-firmware',
  };
  const assets = {...BUILDING_ASSETS, roof: details, spare: {sourceId: 'MARKER-source'}};
  const site = await createPublishedSite({assets, metrics: [...PUBLIC_METRICS]});
  // The second edit leaves the first one's marker in a snapshot.
  for (const section of [...NOTE_SECTIONS, ...NOTE_SECTIONS]) {
    const body = `MARKER-${section}-${randomUUID()}`;
    await site.run('editNotebook', {
      assetId: 'roof',
      section,
      noteId: section,
      body,
      baseBody: '',
      editedAt: site.clock.now(),
    });
  }
  await sendMorning(site, {});

  const output = (await collectOutput(site)).join();

  expect(output).toContain('Generated');
  // The style sheet has the selector ::-webkit-details-marker.
  expect(output).not.toMatch(/(?<!details-)marker/i);
  expect(output).not.toContain(site.orgId);
});

it('gives the same output whatever a building consumes, while consumption is hidden', async () => {
  const outputs = [];
  for (const flows of [{grid: -3}, {battery: 1.5, pump: 4, grid: 2}]) {
    const site = await createPublishedSite({
      assets: BUILDING_ASSETS,
      metrics: ['power', 'energy', 'co2', 'battery'],
    });
    await sendMorning(site, flows);
    outputs.push(await collectOutput(site));
  }

  expect(outputs[0]).toEqual(outputs[1]);
});

it('gives the same output whatever is generated, with only the battery chosen', async () => {
  const outputs = [];
  for (const roof of [1, 4]) {
    const site = await createPublishedSite({assets: BUILDING_ASSETS, metrics: ['battery']});
    await sendMorning(site, {roof});
    outputs.push(await collectOutput(site));
  }

  expect(outputs[0]).toEqual(outputs[1]);
});

it('shows no energy and no CO₂ with only power chosen', async () => {
  const site = await createPublishedSite({metrics: ['power']});
  await sendMorning(site, {});

  expect((await collectOutput(site)).join()).not.toMatch(/kWh|CO₂/);
});

it('shows consumption, the grid and the loads once consumption is chosen', async () => {
  const site = await createPublishedSite({assets: BUILDING_ASSETS, metrics: ['consumption']});
  await sendMorning(site, {pump: 4, grid: 2});

  const view = await site.fetchView();

  expect(findValue(view.live, 'consumption')).toBe(5);
  expect(view.assets.items.map(({name, activity}) => `${name}: ${activity}`)).toEqual([
    'pump: In use',
    'grid: Importing',
  ]);
});

it('drops a metric from the next reply after it is hidden, although the data is cached', async () => {
  const site = await createPublishedSite({assets: BUILDING_ASSETS, metrics: ['power', 'consumption']});
  await sendMorning(site, {pump: 4, grid: 2});
  await site.fetchView();

  await site.savePage({metrics: ['power']});

  expect(await site.fetchText('/data.json')).not.toMatch(/consumption|pump|grid/i);
});
