import {deleteUserDataJob} from 'functions/src/accounts/deleteUserDataJob';
import {calibrateAssetsJob} from 'functions/src/calibration/calibrateAssets';
import {purgeAssetsJob} from 'functions/src/deletion/purgeAssets';
import {purgeSiteJob} from 'functions/src/deletion/purgeSite';
import {samplePortfolioJob} from 'functions/src/rollups/portfolio';
import {rollUpSiteJob} from 'functions/src/rollups/runRollups';

import type {JobDefinition} from './job';

export const jobDefinitions: JobDefinition<unknown>[] = [
  calibrateAssetsJob,
  deleteUserDataJob,
  purgeAssetsJob,
  purgeSiteJob,
  rollUpSiteJob,
  samplePortfolioJob,
];
