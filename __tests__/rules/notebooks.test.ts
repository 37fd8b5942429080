import {FIELD_MEMBERS, MEMBERS, ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({path: `${ORG_PATH}/notes/note`, allowed: {get: MEMBERS, list: MEMBERS}});
describeAccess({path: `${ORG_PATH}/accessNotes/note`, allowed: {get: FIELD_MEMBERS, list: FIELD_MEMBERS}});
describeAccess({path: `${ORG_PATH}/snapshots/snapshot`, allowed: {get: FIELD_MEMBERS, list: FIELD_MEMBERS}});
