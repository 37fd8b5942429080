import {ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({path: `${ORG_PATH}/publicPages/site`, allowed: {get: ['manager'], list: ['manager']}});
describeAccess({path: `${ORG_PATH}/publicPages/site/subscribers/subscriber`, allowed: {}});
