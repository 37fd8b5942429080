import lookUpTimezone from '@photostructure/tz-lookup';

import {CommandError} from 'domain/commands/commandError';
import type {siteCommands} from 'domain/commands/sites';
import {doesSiteChangeAffectRollups} from 'domain/rollups/settings';
import {UNKNOWN_TIMEZONE_MESSAGE} from 'domain/sites/schemas';
import type {SiteSettings} from 'domain/sites/types';
import {getNextNightTime, scheduleCalibration} from 'functions/src/calibration/schedule';
import {getAssetCollection, getSiteCollection} from 'functions/src/collections';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {deleteAssets} from 'functions/src/deletion/purgeAssets';
import {purgeSiteJob} from 'functions/src/deletion/purgeSite';
import {enqueueJob} from 'functions/src/jobs/job';
import {getPageRef} from 'functions/src/publicPages/collections';
import {scheduleMonthlyReports} from 'functions/src/reports/schedule';
import {getRollupStateRef, requestSiteRollup} from 'functions/src/rollups/rollupState';

import {buildSite, generateQrCode} from './buildSite';
import {readSite} from './readSite';
import {runSiteChange} from './runSiteChange';
import {buildSiteOffsets} from './siteOffsets';
import {isKnownTimezone, listTimezones} from './timezones';

/** Returns the settings as they are stored, or refuses a time zone that does not exist. */
function normaliseSettings(settings: SiteSettings): SiteSettings {
  if (!isKnownTimezone(settings.timezone)) {
    throw new CommandError('invalid-argument', UNKNOWN_TIMEZONE_MESSAGE, 'timezone');
  }
  const tariffs = settings.tariffs.toSorted((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom));
  return {...settings, tariffs};
}

export const siteCommandHandlers: CommandHandlers<typeof siteCommands> = {
  createSite: (context, {siteId, ...settings}) => {
    const {firestore, clock, orgId, runOnce} = context;
    const identity = {id: siteId, orgId, qrCode: generateQrCode(), createdAt: clock.now()};
    const site = buildSite(identity, normaliseSettings(settings));
    return runOnce(async transaction => {
      const siteRef = getSiteCollection(firestore, orgId).doc(siteId);
      if ((await transaction.get(siteRef)).exists) {
        throw new CommandError('already-exists', 'This site is already saved.', 'siteId');
      }
      transaction.create(siteRef, site);
      scheduleMonthlyReports(context, transaction, site);
      scheduleCalibration(
        context,
        transaction,
        {orgId, siteId},
        getNextNightTime(site.utcOffsets, site.createdAt),
      );
      return null;
    });
  },

  updateSite: (context, {siteId, ...input}) => {
    const {firestore, clock, orgId} = context;
    const settings = normaliseSettings(input);
    return runSiteChange(context, async transaction => {
      const site = await readSite(context, transaction, siteId);
      transaction.update(getSiteCollection(firestore, orgId).doc(siteId), {
        ...settings,
        ...buildSiteOffsets({timezone: settings.timezone, createdAt: site.createdAt}, clock.now()),
      });
      if (doesSiteChangeAffectRollups(site, settings)) {
        requestSiteRollup(context, transaction, {orgId, siteId});
      }
      return siteId;
    });
  },

  deleteSite: (context, {siteId}) =>
    context.runOnce(async transaction => {
      const {firestore, orgId} = context;
      await readSite(context, transaction, siteId);
      const assets = await transaction.get(
        getAssetCollection(firestore, orgId).where('siteId', '==', siteId).select(),
      );
      deleteAssets(context, transaction, {orgId, siteId, assetIds: assets.docs.map(({id}) => id)});
      transaction.delete(getSiteCollection(firestore, orgId).doc(siteId));
      transaction.delete(getPageRef(firestore, {orgId, siteId}));
      // Without its state, a rollup that is running commits nothing under the deleted assets.
      transaction.delete(getRollupStateRef(firestore, {orgId, siteId}));
      enqueueJob(context, transaction, purgeSiteJob, {orgId, siteId});
      return null;
    }),

  suggestTimezone: async (_context, {lat, lng}) => ({timezone: lookUpTimezone(lat, lng)}),

  listTimezones: async ({clock}) => ({timezones: listTimezones(clock.now())}),
};
