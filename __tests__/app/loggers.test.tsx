import {deflateSync, gzipSync} from 'node:zlib';

import {InfluxDB as InfluxV2, Point} from '@influxdata/influxdb-client';
import {screen} from '@testing-library/react-native';
import {InfluxDB as InfluxV1} from 'influx';

import {chooseOption, fillField, pressButton} from '__tests__/support/interactions';
import {MAX_REQUEST_BYTES} from 'domain/ingest/types';
import {DAY_MS, MINUTE_MS} from 'domain/time';

import {openTestSite} from './sites/support';

const REQUEST_TIMEOUT_MS = 60_000;

/** Enough other points that the client compresses the body, as it does unasked. */
async function writeWithV2Client({baseUrl, key, ts}, powerW) {
  const client = new InfluxV2({url: baseUrl, token: key, timeout: REQUEST_TIMEOUT_MS});
  const writeApi = client.getWriteApi('any', 'any', 'ns', {maxRetries: 0});
  const createPoint = name => new Point(name).timestamp(new Date(ts));
  writeApi.writePoint(createPoint('inverter').floatField('power', powerW));
  writeApi.writePoint(createPoint('log').stringField('text', 'A long line. '.repeat(200)));
  await writeApi.close();
}

function writeWithV1Client({baseUrl, key, ts}, powerW) {
  const {hostname, port, pathname} = new URL(baseUrl);
  const client = new InfluxV1({
    database: 'any',
    username: 'any',
    password: key,
    hosts: [{host: hostname, port: Number(port), path: pathname}],
    pool: {requestTimeout: REQUEST_TIMEOUT_MS},
  });
  return client.writePoints([{measurement: 'inverter', fields: {power: powerW}, timestamp: new Date(ts)}]);
}

/** As emonHub does: zlib data with no Content-Type. */
async function writeAsEmonHub({baseUrl, key, ts}, powerW) {
  const response = await fetch(`${baseUrl}/input/bulk.json?sentat=${ts / 1000}&cb=1`, {
    method: 'POST',
    headers: {authorization: `Bearer ${key}`},
    body: deflateSync(JSON.stringify([[ts / 1000, 'inverter', {power: powerW}]])),
  });
  expect(await response.text()).toBe('ok');
}

async function openLoggerSite() {
  const {app, server, site, runAsManager} = await openTestSite({assets: [{name: 'Roof'}]});
  const {key} = await runAsManager('createIngestKey', {id: 'logger', siteId: site.id, name: 'Logger'});
  return {
    app,
    getConnection: () => ({baseUrl: `${server.context.functionsUrl}/ingest`, key, ts: server.clock.now()}),
  };
}

it.each([
  ['@influxdata/influxdb-client', writeWithV2Client],
  ['influx', writeWithV1Client],
  ['emonHub’s request', writeAsEmonHub],
])('shows the data of %s on the Live tab once its channel is mapped', async (_name, writePower) => {
  const {app, getConnection} = await openLoggerSite();
  await writePower(getConnection(), 1500);
  await pressButton(/Data sources/);
  await pressButton(/^inverter\.power, Not used, 1,500/);
  await pressButton(/^What it measures/);
  await chooseOption(/^Power/);
  await chooseOption('W');
  await screen.findByText('Roof would show: Power 1.5 kW');
  await pressButton('Use this channel');
  await screen.findByRole('button', {name: /^inverter\.power, Roof · Power/});
  await pressButton('Back');
  await pressButton(/^Roof, Solar/);

  await app.advanceClock(MINUTE_MS);
  await writePower(getConnection(), 4200);

  expect(await screen.findByText(/^4\.2/)).toBeOnTheScreen();
  expect(screen.getByText('Power now')).toBeOnTheScreen();
});

it('lists the channels of a logger whose first request arrives while Data sources is open', async () => {
  const {getConnection} = await openLoggerSite();
  await pressButton(/Data sources/);
  await screen.findByText('Logger');

  await writeWithV1Client(getConnection(), 1500);

  expect(await screen.findByRole('button', {name: /^inverter\.power, Not used, 1,500/})).toBeOnTheScreen();
});

it('reads bodies of every type, and bounds compressed ones, behind the Functions runtime', async () => {
  const {baseUrl, key} = (await openLoggerSite()).getConnection();
  const post = async (path, body, headers = {}) =>
    (
      await fetch(baseUrl + path, {
        method: 'POST',
        body,
        headers: {authorization: `Bearer ${key}`, ...headers},
      })
    ).status;
  const line = Buffer.from('m value=1');
  const oversizedBody = Buffer.alloc(MAX_REQUEST_BYTES + 1, '\n');
  const gzip = {'content-encoding': 'gzip'};

  expect({
    octetStream: await post('/write', line, {'content-type': 'application/octet-stream'}),
    curlDefault: await post('/write', line, {'content-type': 'application/x-www-form-urlencoded'}),
    untypedGzip: await post('/write', gzipSync(line), gzip),
    untypedForm: await post('/input/bulk.json', Buffer.from('data=[[0,16,1]]&sentat=0')),
    form: await post('/input/post', new URLSearchParams({node: '1', csv: '1,2'})),
    typedOversize: await post('/write', gzipSync(oversizedBody), {...gzip, 'content-type': 'text/plain'}),
    untypedOversize: await post('/write', gzipSync(oversizedBody), gzip),
    zlibOversize: await post('/input/bulk?cb=1', deflateSync(oversizedBody)),
  }).toEqual({
    octetStream: 204,
    curlDefault: 204,
    untypedGzip: 204,
    untypedForm: 200,
    form: 200,
    typedOversize: 413,
    untypedOversize: 413,
    zlibOversize: 413,
  });
});

/** Saves a reading of 1,200.5 kWh, and opens the form again a day later. */
async function openSecondReading() {
  const {app} = await openTestSite({assets: [{name: 'Barn', isReadManually: true, status: 'ok'}]});
  await pressButton(/^Barn, Solar, Read by hand/);
  await pressButton('Add reading');
  await fillField('Reading', '1200.5');
  await pressButton('Save reading');
  await screen.findByText('Meter readings');

  await app.advanceClock(DAY_MS);
  await pressButton('Add reading');
}

it('takes a reading by hand, and says under the field why a lower one is refused', async () => {
  await openSecondReading();
  await fillField('Reading', '1100');
  await pressButton('Save reading');

  expect(await screen.findByText(/below the reading before it, 1,200.5 kWh/)).toBeOnTheScreen();
});

it('turns a typed reading into the first reading of a new meter', async () => {
  await openSecondReading();
  await fillField('Reading', '3');

  await pressButton('It’s a new meter');
  await pressButton('Record replacement');

  expect(await screen.findByText(/^New meter fitted/)).toBeOnTheScreen();
});
