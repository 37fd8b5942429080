import {randomUUID} from 'node:crypto';

import {FIXED_START_TIME} from 'dev/clockState';
import type {Alert} from 'domain/alerts/alert';
import {buildAlert} from 'domain/alerts/buildAlert';

/** Returns an open fault alert, without storing it. */
export function buildTestAlert(overrides: Partial<Alert> = {}): Alert {
  const alert = buildAlert({
    id: randomUUID(),
    orgId: 'org-1',
    kind: 'fault',
    severity: 'critical',
    siteId: 'site',
    siteName: 'Mill Lane',
    assetId: 'roof',
    assetName: 'Roof',
    startedAt: FIXED_START_TIME,
    openedAt: FIXED_START_TIME,
    ...overrides,
  });
  return {...alert, ...overrides};
}
