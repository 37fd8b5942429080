import {randomUUID} from 'node:crypto';

import {runManagerCommand} from 'dev/demo/runCommand';
import {seedSite} from 'dev/demo/seed';
import {sendReadings, setAssetOverride} from 'dev/demo/sendReadings';
import type {DemoServices} from 'dev/demo/services';
import {DEMO_SITES} from 'dev/demo/sites';
import type {DemoSite, MetricValues} from 'dev/demo/types';
import type {CommandInput, CommandName} from 'domain/commands';
import type {Metric} from 'domain/readings/metrics';
import type {Site} from 'domain/sites/types';
import {getUtcOffsetMin, type EpochMs} from 'domain/time';
import {getGeofence} from 'domain/visits/geofence';
import {CHECK_IN_POINT_ID} from 'domain/visits/types';
import {buildVisit} from 'domain/visits/visit';
import {getSiteCollection} from 'functions/src/collections';
import {getRoutePointCollection, getVisitCollection} from 'functions/src/visits/collections';

import {CHECK_ASSET_NAME, CHECK_SITE_NAME, type StartingState} from './types';

export const ASSET_ID = 'main-roof';

/** Builds the starting state of one acceptance check in a new organisation. */
export class StateBuilder {
  readonly state: StartingState;
  /** A site with one 10 kW solar asset, in the position and climate of the demo's first site. */
  readonly defaultSite: DemoSite;

  constructor(
    readonly services: DemoServices,
    readonly orgId: string,
    logins: StartingState['logins'],
  ) {
    this.state = {logins, sites: [], checkIn: null};
    this.defaultSite = {
      ...DEMO_SITES[0],
      id: `${orgId}-site`,
      name: CHECK_SITE_NAME,
      assets: [
        {
          id: ASSET_ID,
          type: 'solar',
          name: CHECK_ASSET_NAME,
          capacityKw: 10,
          tiltDeg: 35,
          azimuthDeg: 180,
          firmware: '1.2',
          hasWeatherSensor: true,
        },
      ],
    };
  }

  getTime(): EpochMs {
    return this.services.context.clock.now();
  }

  async runCommand<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void> {
    await runManagerCommand(this.services, this.orgId, name, input);
  }

  async addSite(overrides: Partial<DemoSite> = {}): Promise<Site> {
    const demoSite = {...this.defaultSite, ...overrides};
    await seedSite(this.services, this.orgId, demoSite);
    const siteRef = getSiteCollection(this.services.context.firestore, this.orgId).doc(demoSite.id);
    const site = (await siteRef.get()).data() as Site;
    this.state.sites.push(site);
    return site;
  }

  async addReportingSite(overrides?: Partial<DemoSite>): Promise<Site> {
    const site = await this.addSite(overrides);
    await this.startReadings(site, {power_kw: 6.4});
    return site;
  }

  /** The site's asset sends `values` now, and for every minute that passes. */
  async startReadings(site: Site, values: MetricValues): Promise<void> {
    const readings = Object.entries(values).map(([metric, value]) => ({
      sourceId: ASSET_ID,
      ts: this.getTime(),
      metric: metric as Metric,
      value,
    }));
    await sendReadings(this.services, this.orgId, site.id, readings);
    await setAssetOverride(this.services, {orgId: this.orgId, siteId: site.id, sourceId: ASSET_ID}, values);
  }

  /** Stores the engineer's check-in as their phone would have sent it. */
  async addVisit(site: Site, checkInMethod: 'proximity' | 'none', plannedEndAt: EpochMs): Promise<void> {
    const {firestore} = this.services.context;
    const {userId, displayName} = this.state.logins.engineer;
    const checkInAt = this.getTime();
    const checkIn = {
      id: randomUUID(),
      orgId: this.orgId,
      siteId: site.id,
      siteName: site.name,
      geofence: getGeofence(site),
      utcOffsetMin: getUtcOffsetMin(site.utcOffsets, checkInAt),
      userId,
      userName: displayName,
      checkInMethod,
      checkInAt,
      scannedQrCode: null,
      isTracked: checkInMethod === 'proximity',
      alertId: null,
    };
    const visit = buildVisit(checkIn, plannedEndAt);
    const fix = visit.isTracked ? {lat: site.lat, lng: site.lng, accuracyM: 8, ts: checkInAt} : null;
    const batch = firestore.batch().set(getVisitCollection(firestore, this.orgId).doc(visit.id), visit);
    if (fix !== null) {
      const pointRef = getRoutePointCollection(firestore, this.orgId, visit.id).doc(CHECK_IN_POINT_ID);
      batch.set(pointRef, {...fix, id: CHECK_IN_POINT_ID, visitId: visit.id});
    }
    await batch.commit();
    this.state.checkIn = {visit, fix};
  }
}
