import {gzipSync} from 'node:zlib';

import {resetAppServer} from '__tests__/support/appServer';
import {runCommand} from '__tests__/support/commands';
import {createTestOrganisation} from '__tests__/support/organisations';
import {createTestAsset, createTestSite} from '__tests__/support/sites';
import {MAX_READINGS_PER_REQUEST, MAX_REQUEST_BYTES} from 'domain/ingest/types';
import {getAssetCollection} from 'functions/src/collections';

async function createSender() {
  const {context, clock} = await resetAppServer();
  const {orgId, manager} = await createTestOrganisation(context);
  const site = await createTestSite(context, orgId);
  const asset = await createTestAsset(context, site);
  const keyInput = {id: 'logger', siteId: site.id, name: 'Logger'};
  const {key, readingsUrl} = await runCommand(context, manager, 'createIngestKey', keyInput);
  const post = (body, headers = {}) =>
    fetch(readingsUrl, {
      method: 'POST',
      headers: {authorization: `Bearer ${key}`, 'content-type': 'application/json', ...headers},
      body,
    });
  return {
    context,
    orgId,
    post,
    revokeKey: () => runCommand(context, manager, 'revokeIngestKey', {keyId: keyInput.id}),
    postReadings: (readings, headers = {}) => post(JSON.stringify({readings}), headers),
    reading: {
      sourceId: asset.sourceId,
      ts: new Date(clock.now()).toISOString(),
      metric: 'power_kw',
      value: 4.2,
    },
    getAsset: async () => (await getAssetCollection(context.firestore, orgId).doc(asset.id).get()).data(),
  };
}

describe('POST /v1/readings', () => {
  it('stores the good readings and gives index and reason for the others', async () => {
    const {postReadings, reading, getAsset} = await createSender();
    const response = await postReadings([{...reading, ts: 'noon'}, reading, {...reading, value: 4200}]);

    expect(await response.json()).toEqual({
      acceptedCount: 1,
      rejectedReadings: [
        {index: 0, reason: expect.stringContaining('ISO 8601')},
        {index: 2, reason: expect.stringContaining('watts')},
      ],
    });
    expect(await getAsset()).toMatchObject({status: 'ok', latestSamples: {power_kw: {value: 4.2}}});
  });

  it('does not reach an asset of another site', async () => {
    const {context, orgId, postReadings, reading} = await createSender();
    await createTestAsset(context, await createTestSite(context, orgId), {sourceId: 'elsewhere'});
    const response = await postReadings([{...reading, sourceId: 'elsewhere'}]);

    expect(await response.json()).toMatchObject({acceptedCount: 0});
  });

  it('accepts a compressed body', async () => {
    const {post, reading} = await createSender();
    const response = await post(gzipSync(JSON.stringify({readings: [reading]})), {
      'content-encoding': 'gzip',
    });

    expect(await response.json()).toMatchObject({acceptedCount: 1});
  });

  it.each(['', `Bearer ${'0'.repeat(32)}`])('answers 401 for the authorization "%s"', async authorization => {
    const {postReadings, reading} = await createSender();

    expect((await postReadings([reading], {authorization})).status).toBe(401);
  });

  it.each(['{"readings": [', '{"reading": []}'])('answers 400 for the body %s', async body => {
    const {post} = await createSender();

    expect((await post(body)).status).toBe(400);
  });

  it('refuses a revoked key at once, although its site is cached', async () => {
    const {postReadings, reading, revokeKey} = await createSender();
    await postReadings([reading]);
    await revokeKey();

    expect((await postReadings([reading])).status).toBe(401);
  });

  it('answers 413 and names the limit for too many readings', async () => {
    const {postReadings} = await createSender();
    const response = await postReadings(Array(MAX_READINGS_PER_REQUEST + 1).fill({}));

    expect([response.status, await response.json()]).toEqual([
      413,
      {error: expect.stringContaining('50000')},
    ]);
  });

  it('answers 413 and names the limit for a body that is too large after decompression', async () => {
    const {post} = await createSender();
    const body = gzipSync(`{"readings": []${' '.repeat(MAX_REQUEST_BYTES)}}`);
    const response = await post(body, {'content-encoding': 'gzip'});

    expect([response.status, await response.json()]).toEqual([
      413,
      {error: expect.stringContaining('10 MB')},
    ]);
  });
});
