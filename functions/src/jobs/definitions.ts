import {deleteUserDataJob} from 'functions/src/accounts/deleteUserDataJob';
import {calibrateAssetsJob} from 'functions/src/calibration/calibrateAssets';
import {purgeAssetsJob} from 'functions/src/deletion/purgeAssets';
import {purgeSiteJob} from 'functions/src/deletion/purgeSite';
import {deliverAlertJob} from 'functions/src/notifications/deliverAlertJob';
import {notifyMembersJob} from 'functions/src/notifications/notifyMembersJob';
import {sendConfirmationJob} from 'functions/src/publicPages/subscriptions/requestSubscription';
import {fanOutUpdateJob, sendUpdateJob} from 'functions/src/publicPages/subscriptions/weeklyUpdates';
import {samplePortfolioJob} from 'functions/src/rollups/portfolio';
import {rollUpSiteJob} from 'functions/src/rollups/runRollups';

import type {JobDefinition} from './job';

export const jobDefinitions: JobDefinition<unknown>[] = [
  calibrateAssetsJob,
  deleteUserDataJob,
  deliverAlertJob,
  notifyMembersJob,
  fanOutUpdateJob,
  purgeAssetsJob,
  purgeSiteJob,
  rollUpSiteJob,
  samplePortfolioJob,
  sendConfirmationJob,
  sendUpdateJob,
];
