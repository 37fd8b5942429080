import {ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({path: `${ORG_PATH}/imports/import`, allowed: {get: ['manager'], list: ['manager']}});
