import {getAlertKey, type Alert} from './alert';

type RequiredField = 'id' | 'orgId' | 'kind' | 'severity' | 'siteId' | 'siteName' | 'startedAt' | 'openedAt';
type OptionalField =
  | 'assetId'
  | 'assetName'
  | 'visitId'
  | 'visitUser'
  | 'ruleId'
  | 'rule'
  | 'groupId'
  | 'evidence'
  | 'lostEnergyKwh';

export type AlertDraft = Pick<Alert, RequiredField> & Partial<Pick<Alert, OptionalField>>;

/** Returns the document of an alert that has just opened. */
export function buildAlert(draft: AlertDraft): Alert {
  return {
    assetId: null,
    assetName: null,
    visitId: null,
    visitUser: null,
    ruleId: null,
    rule: null,
    groupId: draft.id,
    evidence: null,
    lostEnergyKwh: null,
    ...draft,
    key: getAlertKey(draft),
    state: 'open',
    isResolved: false,
    ackBy: null,
    resolvedAt: null,
    resolution: null,
    note: null,
    events: [{type: 'opened', ts: draft.openedAt, actor: null}],
    deliveries: [],
  };
}
