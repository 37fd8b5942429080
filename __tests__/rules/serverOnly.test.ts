import {ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();

describeAccess({path: 'commandReceipts/receipt', allowed: {}});
describeAccess({path: 'jobs/job', allowed: {}});
describeAccess({path: 'mediaFiles/file', allowed: {}});
describeAccess({path: 'mediaFiles/file/mediaChunks/chunk', allowed: {}});
describeAccess({path: 'rateLimits/limit', allowed: {}});
describeAccess({path: 'signInCodes/code', allowed: {}});
describeAccess({path: 'calibrationSchedules/site', allowed: {}});
describeAccess({path: 'staleSites/site', allowed: {}});
describeAccess({path: 'unlisted/document', allowed: {}});
describeAccess({path: `${ORG_PATH}/unlisted/document`, allowed: {}});
