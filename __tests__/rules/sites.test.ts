import {MEMBERS, ORG_PATH, setUpRules} from './support/accessRules';

const {describeAccess} = setUpRules();
const READ_BY_MEMBERS = {get: MEMBERS, list: MEMBERS};

for (const ownerPath of [`${ORG_PATH}/sites/site`, `${ORG_PATH}/assets/asset`]) {
  describeAccess({path: ownerPath, allowed: READ_BY_MEMBERS});
  describeAccess({path: `${ownerPath}/readingDays/2026-06-16`, allowed: READ_BY_MEMBERS});
  describeAccess({path: `${ownerPath}/readingMonths/2026-06`, allowed: READ_BY_MEMBERS});
  describeAccess({path: `${ownerPath}/readingYears/2026`, allowed: READ_BY_MEMBERS});
  describeAccess({path: `${ownerPath}/unlisted/document`, allowed: {}});
}

describeAccess({path: `${ORG_PATH}/portfolioDays/2026-06-16`, allowed: READ_BY_MEMBERS});
describeAccess({path: `${ORG_PATH}/portfolioStates/current`, allowed: {}});
describeAccess({path: `${ORG_PATH}/sites/site/rollupStates/current`, allowed: {}});
