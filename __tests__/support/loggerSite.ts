import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {createIngestApp} from 'functions/src/ingest/createIngestApp';
import {getIngestLogRef} from 'functions/src/ingest/ingestLogs';

import {registerCleanup} from './cleanup';
import {createMonitoredSite, SITE_ID} from './monitoredSite';

/** Returns the line that Home Assistant writes when the state of `sensor.<entityId>` changes. */
export function formatEntityLine(entityId, value, unit = 'W') {
  return `${unit},domain=sensor,entity_id=${entityId} friendly_name_str="A sensor",value=${value}`;
}

/** A monitored site with a key, and the ingest routes on a loopback port of this process. */
export async function createLoggerSite(assets = {roof: {}}) {
  const site = await createMonitoredSite(assets);
  const server = createIngestApp(() => site.context).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const createKey = async id => (await site.run('createIngestKey', {id, siteId: SITE_ID, name: id})).key;
  const key = await createKey('logger');
  const post = (path, body, headers = {authorization: `Bearer ${key}`}) =>
    fetch(origin + path, {method: 'POST', body, headers});
  const readLog = async name =>
    (await getIngestLogRef(site.context.firestore, site.address, name).get()).data()?.items;

  return {
    ...site,
    origin,
    key,
    createKey,
    post,
    writeLines: (...lines) => post('/api/v2/write?precision=ms', lines.join('\n')),
    listChannels: () => readLog('channels'),
    listRejections: () => readLog('rejections'),
    /** By default, to the power of the asset `roof`, in watts. */
    mapChannel: (channelId, mapping = {}) =>
      site.run('mapChannel', {
        siteId: SITE_ID,
        channelId,
        assetId: 'roof',
        metric: 'power_kw',
        unit: 'W',
        isInverted: false,
        isSentOnChange: false,
        ...mapping,
      }),
    getPowerKw: async (assetId = 'roof') => (await site.getAsset(assetId)).latestSamples.power_kw?.value,
  };
}
