import {Router} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import {number} from 'yup';

import {sendReadings, setAssetOverride} from 'dev/demo/sendReadings';
import type {DevServices} from 'dev/functions/devServices';
import {DAY_MS} from 'domain/time';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';

import type {Simulation} from './simulation';
import type {DataSource} from './types';

const durationSchema = number()
  .label('durationMs')
  .required()
  .integer()
  .positive()
  .max(31 * DAY_MS);

async function listDataSources(firestore: Firestore, orgId: string): Promise<DataSource[]> {
  const sites = await getSiteCollection(firestore, orgId).select('name').get();
  const assets = await getAssetCollection(firestore, orgId).select('name', 'siteId', 'sourceId').get();
  const siteNames = new Map(sites.docs.map(site => [site.id, site.get('name')]));
  return assets.docs
    .map(asset => {
      const {name, siteId, sourceId} = asset.data();
      return {orgId, siteId, assetId: asset.id, sourceId, label: `${siteNames.get(siteId)} · ${name}`};
    })
    .filter(({sourceId}) => sourceId !== '')
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** The control routes behind the panel's clock and readings. */
export function createSimulationRoutes(services: DevServices, simulation: Simulation): Router {
  const {firestore, clock} = services.context;
  return Router()
    .post('/control/clock/advance', async (request, response) => {
      await simulation.advanceClock(durationSchema.validateSync(request.body.durationMs));
      response.json(null);
    })
    .get('/control/data-sources/:userId', async (request, response) => {
      const members = await firestore
        .collectionGroup('members')
        .where('userId', '==', request.params.userId)
        .get();
      const sources = await Promise.all(
        members.docs.map(member => listDataSources(firestore, member.get('orgId'))),
      );
      response.json(sources.flat());
    })
    .post('/control/readings', async (request, response) => {
      const {source, metric, value} = request.body;
      const reading = {sourceId: source.sourceId, ts: clock.now(), metric, value};
      response.json(await sendReadings(services, source.orgId, source.siteId, [reading]));
    })
    .put('/control/override', async (request, response) => {
      await setAssetOverride(services, request.body.source, request.body.values);
      await simulation.catchUp();
      response.json(null);
    });
}
