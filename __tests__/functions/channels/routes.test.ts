import {deflateSync} from 'node:zlib';

import {createLoggerSite} from '__tests__/support/loggerSite';
import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';
import {SECOND_MS} from 'domain/time';

describe('the InfluxDB routes', () => {
  it.each([
    ['a token', key => ['/api/v2/write?org=o&bucket=b', {authorization: `Token ${key}`}]],
    ['user:password as a token', key => ['/api/v2/write', {authorization: `Token evcc:${key}`}]],
    ['a Basic password', key => ['/write?db=d', {authorization: `Basic ${btoa(`user:${key}`)}`}]],
    ['the parameter p', key => [`/write?u=user&p=${key}`, {}]],
  ])('take the key as %s', async (_name, buildRequest) => {
    const site = await createLoggerSite();
    const [path, headers] = buildRequest(site.key);

    expect((await site.post(path, 'm value=1', headers)).status).toBe(204);
  });

  it.each([
    ['an empty probe', '', 204],
    ['one newline', '\n', 204],
    ['only text fields', 'm state="on"', 204],
    ['nothing readable', 'hello', 400],
    ['too many readings', 'm a=1\n'.repeat(MAX_READINGS_PER_REQUEST + 1), 413],
  ])('answer %s', async (_name, body, expectedStatus) => {
    expect((await (await createLoggerSite()).writeLines(body)).status).toBe(expectedStatus);
  });

  it('answer 401 to a probe with a wrong key', async () => {
    expect((await (await createLoggerSite()).post('/write', '', {authorization: 'Token x'})).status).toBe(
      401,
    );
  });

  it('answer 204 and store the good line of a batch with a bad one', async () => {
    const site = await createLoggerSite();
    await site.writeLines('pv value=1');
    await site.mapChannel('pv');
    const {status} = await site.writeLines('pv value=', 'pv value=2000');

    expect([status, await site.getPowerKw()]).toEqual([204, 2]);
    expect(await site.listRejections()).toMatchObject([{subject: 'Line 1'}]);
  });
});

describe('the emoncms routes', () => {
  it.each([
    ['/input/post?node=tx&json={a:1}', 'ok'],
    ['/input/post.json/tx?data={a:1}', 'ok'],
    ['/input/post/tx?fulljson={"a":1}', '{"success":true}'],
    ['/input/bulk.json?data=[[0,"tx",{"a":1}]]', 'ok'],
  ])('answer GET %s', async (path, expectedReply) => {
    const site = await createLoggerSite();
    const response = await fetch(`${site.origin}${path}&apikey=${site.key}`);

    expect([await response.text(), await site.listChannels()]).toMatchObject([
      expectedReply,
      [{name: 'tx.a'}],
    ]);
  });

  it('take the key from a form', async () => {
    const site = await createLoggerSite();

    expect(
      (await site.post('/input/post', new URLSearchParams({apikey: site.key, csv: '1'}), {})).status,
    ).toBe(200);
  });

  it.each([
    ['sentat=600', -590],
    ['offset=-600', 610],
    ['time=1781607000', -590],
    ['', 0],
  ])('place a frame by "%s"', async (query, expectedOffsetSec) => {
    const site = await createLoggerSite();
    await site.post(`/input/bulk?${query}`, 'data=[[10,16,1]]');
    const [{latestSample}] = await site.listChannels();

    expect(latestSample.ts).toBe(site.clock.now() + expectedOffsetSec * SECOND_MS);
  });

  it('answer ok to a batch with a bad frame, which emonHub would discard on 400', async () => {
    const site = await createLoggerSite();

    expect(await (await site.post('/input/bulk?cb=1', deflateSync('[[0,16,1],"x"]'))).text()).toBe('ok');
  });

  it('answer 400 to a body that is not zlib data', async () => {
    expect((await (await createLoggerSite()).post('/input/bulk?cb=1', '[]')).status).toBe(400);
  });
});

describe('an emoncms batch of interval energy', () => {
  /** `sendBatch` moves the clock by `delaySec`, and sends `values` 10 s apart from `firstSec`. */
  async function createCountingSite() {
    const site = await createLoggerSite({roof: {counterKind: 'interval'}});
    await site.post('/input/post?node=16&csv=0', '');
    await site.mapChannel('16.1', {metric: 'energy_kwh', unit: 'Wh'});
    site.advanceMin(10);
    return {
      nowSec: site.clock.now() / SECOND_MS,
      sendBatch(delaySec, query, firstSec, values) {
        site.clock.advance(delaySec * SECOND_MS);
        const frames = values.map((value, index) => [firstSec + index * 10, 16, value]);
        return site.post(`/input/bulk.json?${query}`, `data=${JSON.stringify(frames)}`);
      },
      getTotalWh: async () =>
        Math.round(
          (await site.getStoredSeries('roof', 'energy_kwh')).values.reduce((sum, kwh) => sum + kwh * 1000, 0),
        ),
    };
  }

  it('counts once when a logger with the right time resends it', async () => {
    const {nowSec, sendBatch, getTotalWh} = await createCountingSite();
    await sendBatch(1, `sentat=${nowSec}`, nowSec - 30, [5, 5, 5]);
    await sendBatch(33, `sentat=${nowSec + 30}`, nowSec - 30, [5, 5, 5, 7]);

    expect(await getTotalWh()).toBe(22);
  });

  it('counts once when a logger that counts from its start resends it with more frames', async () => {
    const {sendBatch, getTotalWh} = await createCountingSite();
    await sendBatch(0, 'sentat=530', 500, [5, 5, 5]);
    await sendBatch(33, 'sentat=560', 500, [5, 5, 5, 7]);

    expect(await getTotalWh()).toBe(22);
  });

  it('counts once when it is resent later without a time', async () => {
    const {sendBatch, getTotalWh} = await createCountingSite();
    await sendBatch(0, '', 0, [4, 5, 6]);
    await sendBatch(47, '', 0, [4, 5, 6]);

    expect(await getTotalWh()).toBe(15);
  });

  it('counts again when the next batch merely has the same constant values', async () => {
    const {sendBatch, getTotalWh} = await createCountingSite();
    await sendBatch(0, '', 0, [5, 5, 5]);
    await sendBatch(30, '', 0, [5, 5, 5]);

    expect(await getTotalWh()).toBe(30);
  });
});
