import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

import type {Alert} from 'domain/alerts/alert';
import type {AlertRule} from 'domain/alerts/rule';
import {getOrganisationCollection} from 'functions/src/collections';

export function getAlertCollection(firestore: Firestore, orgId: string): CollectionReference<Alert> {
  return getOrganisationCollection(firestore, orgId, 'alerts');
}

export function getAlertRuleCollection(firestore: Firestore, orgId: string): CollectionReference<AlertRule> {
  return getOrganisationCollection(firestore, orgId, 'alertRules');
}
