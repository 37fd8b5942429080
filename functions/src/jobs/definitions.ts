import {purgeAssetsJob} from 'functions/src/deletion/purgeAssets';
import {purgeSiteJob} from 'functions/src/deletion/purgeSite';

import type {JobDefinition} from './job';

export const jobDefinitions: JobDefinition<unknown>[] = [purgeAssetsJob, purgeSiteJob];
