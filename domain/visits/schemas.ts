import {array, object, string} from 'yup';

import {MAX_VISIT_ASSET_COUNT, MAX_WORK_DONE_LENGTH} from './limits';

export const visitSummarySchema = object({
  assetIds: array(string().required())
    .defined()
    .max(MAX_VISIT_ASSET_COUNT, `Choose at most ${MAX_VISIT_ASSET_COUNT} assets.`),
  workDone: string()
    .trim()
    .required('Say what you did, even if it was only a look round.')
    .max(MAX_WORK_DONE_LENGTH, 'Shorten this to 20,000 characters.'),
});
