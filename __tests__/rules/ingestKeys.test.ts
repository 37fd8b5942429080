import {ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({path: `${ORG_PATH}/ingestKeys/key`, allowed: {get: ['manager'], list: ['manager']}});
describeAccess({path: 'keyHashes/hash', allowed: {}});
