import {Router} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import {number} from 'yup';

import {createStartingState} from 'dev/acceptance/startingStates';
import {CHECK_NUMBERS, type CheckNumber} from 'dev/acceptance/types';
import {sendReadings, setAssetOverride} from 'dev/demo/sendReadings';
import type {DevServices} from 'dev/functions/devServices';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {DAY_MS} from 'domain/time';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';

import type {Simulation} from './simulation';
import type {DataSource, SiteLocation} from './types';

const durationSchema = number()
  .label('durationMs')
  .required()
  .integer()
  .positive()
  .max(31 * DAY_MS);

const checkNumberSchema = number<CheckNumber>().label('checkNumber').required().oneOf(CHECK_NUMBERS);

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

async function listSites(firestore: Firestore, orgId: string): Promise<SiteLocation[]> {
  const sites = await getSiteCollection(firestore, orgId)
    .select('id', 'name', 'lat', 'lng', 'geofenceRadiusM', 'qrCode')
    .get();
  return sites.docs
    .map(site => site.data() as SiteLocation)
    .sort((first, second) => first.name.localeCompare(second.name));
}

async function listForUser<Item>(
  firestore: Firestore,
  userId: string,
  listForOrganisation: (firestore: Firestore, orgId: string) => Promise<Item[]>,
): Promise<Item[]> {
  const members = await firestore.collectionGroup('members').where('userId', '==', userId).get();
  return (
    await Promise.all(members.docs.map(member => listForOrganisation(firestore, member.get('orgId'))))
  ).flat();
}

/** The control routes behind the panel's clock, readings, sites, media storage and acceptance checks. */
export function createSimulationRoutes(services: DevServices, simulation: Simulation): Router {
  const {firestore, clock} = services.context;
  return Router()
    .post('/control/clock/advance', async (request, response) => {
      await simulation.advanceClock(durationSchema.validateSync(request.body.durationMs));
      response.json(null);
    })
    .post('/control/acceptance-checks', async (request, response) => {
      const checkNumber = checkNumberSchema.validateSync(request.body.checkNumber);
      const state = await simulation.runChange(() =>
        createStartingState(services, checkNumber, request.body.phoneTimezone),
      );
      response.json(state);
    })
    .get('/control/data-sources/:userId', async (request, response) => {
      response.json(await listForUser(firestore, request.params.userId, listDataSources));
    })
    .get('/control/sites/:userId', async (request, response) => {
      response.json(await listForUser(firestore, request.params.userId, listSites));
    })
    .post('/control/readings', async (request, response) => {
      const {source, metric, value} = request.body;
      const reading = {sourceId: source.sourceId, ts: clock.now(), metric, value};
      response.json(await sendReadings(services, source.orgId, source.siteId, [reading]));
    })
    .get('/control/media-faults', (_request, response) =>
      response.json(getDiskMediaStore(services.context).getFaults()),
    )
    .put('/control/media-faults', (request, response) => {
      getDiskMediaStore(services.context).setFaults(request.body);
      response.json(null);
    })
    .put('/control/override', async (request, response) => {
      await setAssetOverride(services, request.body.source, request.body.values);
      await simulation.catchUp();
      response.json(null);
    });
}
