import {MEMBERS, ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({path: `${ORG_PATH}/reports/report`, allowed: {get: MEMBERS, list: MEMBERS}});
describeAccess({path: `${ORG_PATH}/reports/report/deliveries/hash`, allowed: {}});
describeAccess({path: `${ORG_PATH}/reportSchedules/site`, allowed: {get: ['manager']}});
describeAccess({path: `${ORG_PATH}/sites/site/reportBases/report`, allowed: {}});
