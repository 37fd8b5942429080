import {randomUUID} from 'node:crypto';

import type {CollectionReference} from 'firebase-admin/firestore';

import {MAX_READINGS_PER_REQUEST} from 'domain/ingest/types';
import type {Reading} from 'domain/readings/metrics';

import {runManagerCommand} from './runCommand';
import type {DemoServices} from './services';
import type {MetricValues} from './types';

export interface IngestReply {
  acceptedCount: number;
  rejectedReadings: {index: number; reason: string}[];
}

export interface DataSourceRef {
  orgId: string;
  siteId: string;
  sourceId: string;
}

/** Replaces what the simulator sends for one data source. Empty `values` silence it. */
export interface AssetOverride extends DataSourceRef {
  values: MetricValues;
}

export function getOverrideCollection({context}: DemoServices): CollectionReference<AssetOverride> {
  return context.firestore.collection('devOverrides') as CollectionReference<AssetOverride>;
}

/** From now on the simulator sends `values` for the source; `{}` silences it, and null ends the override. */
export async function setAssetOverride(
  services: DemoServices,
  source: DataSourceRef,
  values: MetricValues | null,
): Promise<void> {
  const {orgId, siteId, sourceId} = source;
  const ref = getOverrideCollection(services).doc(encodeURIComponent(`${orgId}:${siteId}:${sourceId}`));
  await (values === null ? ref.delete() : ref.set({orgId, siteId, sourceId, values}));
}

/** Returns the simulator's key for the site, and creates one if it has none or a manager revoked it. */
async function getSimulatorKey(services: DemoServices, orgId: string, siteId: string): Promise<string> {
  const {firestore} = services.context;
  const keyRef = firestore.doc(`devIngestKeys/${orgId}:${siteId}`);
  const stored = (await keyRef.get()).data();
  if (stored && (await firestore.doc(`organisations/${orgId}/ingestKeys/${stored.id}`).get()).exists) {
    return stored.key;
  }
  const id = randomUUID();
  const {key} = await runManagerCommand(services, orgId, 'createIngestKey', {id, siteId, name: 'Simulator'});
  await keyRef.set({id, key});
  return key;
}

/** Posts `readings` to the ingest route, as the site's data logger would. */
export async function sendReadings(
  services: DemoServices,
  orgId: string,
  siteId: string,
  readings: Reading[],
): Promise<IngestReply> {
  const key = await getSimulatorKey(services, orgId, siteId);
  const total: IngestReply = {acceptedCount: 0, rejectedReadings: []};
  for (let firstIndex = 0; firstIndex < readings.length; firstIndex += MAX_READINGS_PER_REQUEST) {
    const batch = readings.slice(firstIndex, firstIndex + MAX_READINGS_PER_REQUEST);
    const response = await fetch(`${services.context.functionsUrl}/ingest/v1/readings`, {
      method: 'POST',
      headers: {Authorization: `Bearer ${key}`, 'Content-Type': 'application/json'},
      body: JSON.stringify({
        readings: batch.map(reading => ({...reading, ts: new Date(reading.ts).toISOString()})),
      }),
    });
    if (!response.ok) {
      throw new Error(
        `Ingest for site ${siteId} answered status ${response.status}: ${await response.text()}`,
      );
    }
    const reply = (await response.json()) as IngestReply;
    total.acceptedCount += reply.acceptedCount;
    total.rejectedReadings = total.rejectedReadings.concat(
      reply.rejectedReadings.map(({index, reason}) => ({index: firstIndex + index, reason})),
    );
  }
  return total;
}
