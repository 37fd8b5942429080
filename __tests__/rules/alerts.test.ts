import {MEMBERS, ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({path: `${ORG_PATH}/alerts/alert`, allowed: {get: MEMBERS, list: MEMBERS}});
describeAccess({path: `${ORG_PATH}/alertRules/rule`, allowed: {get: MEMBERS, list: MEMBERS}});
