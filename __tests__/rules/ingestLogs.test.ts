import {ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({
  path: `${ORG_PATH}/sites/site/ingestLogs/channels`,
  allowed: {get: ['manager'], list: ['manager']},
});
