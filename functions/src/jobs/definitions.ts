import {deleteUserDataJob} from 'functions/src/accounts/deleteUserDataJob';
import {calibrateAssetsJob} from 'functions/src/calibration/calibrateAssets';
import {purgeAssetsJob} from 'functions/src/deletion/purgeAssets';
import {purgeSiteJob} from 'functions/src/deletion/purgeSite';
import {importFileJob} from 'functions/src/imports/importFileJob';
import {removeFileJob} from 'functions/src/media/removeFileJob';
import {deliverAlertJob} from 'functions/src/notifications/deliverAlertJob';
import {notifyMembersJob} from 'functions/src/notifications/notifyMembersJob';
import {sendConfirmationJob} from 'functions/src/publicPages/subscriptions/requestSubscription';
import {fanOutUpdateJob, sendUpdateJob} from 'functions/src/publicPages/subscriptions/weeklyUpdates';
import {deleteReadingsJob} from 'functions/src/readings/deleteReadings';
import {generateMonthlyReportJob, generateReportJob} from 'functions/src/reports/generateReport';
import {mailReportJob} from 'functions/src/reports/mailReport';
import {purgeReportJob} from 'functions/src/reports/purgeReports';
import {samplePortfolioJob} from 'functions/src/rollups/portfolio';
import {rollUpSiteJob} from 'functions/src/rollups/runRollups';

import type {JobDefinition} from './job';

export const jobDefinitions: JobDefinition<unknown>[] = [
  calibrateAssetsJob,
  deleteReadingsJob,
  deleteUserDataJob,
  deliverAlertJob,
  generateMonthlyReportJob,
  generateReportJob,
  mailReportJob,
  importFileJob,
  notifyMembersJob,
  fanOutUpdateJob,
  purgeAssetsJob,
  purgeReportJob,
  purgeSiteJob,
  removeFileJob,
  rollUpSiteJob,
  samplePortfolioJob,
  sendConfirmationJob,
  sendUpdateJob,
];
