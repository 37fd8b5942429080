import type {LocationFix} from 'domain/visits/locationFix';
import type {VisitSummary} from 'domain/visits/types';
import {buildVisit, pickProgress} from 'domain/visits/visit';
import type {OrganisationBackend} from 'src/networking/paths';
import {createVisit, updateVisitProgress, updateVisitSummary} from 'src/networking/visits';

import type {VisitStorage} from './visitStorage';

export type VisitChange =
  | {kind: 'visitCheckIn'; fix: LocationFix | null}
  | {kind: 'visitProgress'; points: LocationFix[]}
  | {kind: 'visitSummary'; summary: VisitSummary};

export type VisitOperation = VisitChange & {visitId: string; siteName: string};

const OPERATION_LABELS: Record<VisitOperation['kind'], string> = {
  visitCheckIn: 'Check-in',
  visitProgress: 'Route and times',
  visitSummary: 'Visit summary',
};

export function describeVisitOperation({kind, siteName}: VisitOperation): string {
  return `${OPERATION_LABELS[kind]} at ${siteName}`;
}

/**
 * Sends the visit's progress as it is now, not as it was when queued. Step by step, the server would
 * see an old planned end and an old fix first, and raise alerts for a visit that went well.
 */
export function sendVisitOperation(
  backend: OrganisationBackend,
  storage: VisitStorage,
  operation: VisitOperation,
): Promise<void> {
  if (operation.kind === 'visitSummary') {
    return updateVisitSummary(backend, operation.visitId, operation.summary);
  }
  const {visit} = storage.read(operation.visitId);
  return operation.kind === 'visitCheckIn'
    ? createVisit(backend, {...buildVisit(visit, visit.plannedEndAt), ...pickProgress(visit)}, operation.fix)
    : updateVisitProgress(backend, visit.id, pickProgress(visit), operation.points);
}
