import type {Visit} from 'domain/visits/types';
import {getVisitOutcome, pickProgress, pickSummary} from 'domain/visits/visit';

import type {Operation} from '../operations';
import type {QueueItem} from '../queueItem';

function mergeVersions(serverVisit: Visit, localVisit: Visit): Visit {
  const isLocalSummaryNewer = (localVisit.summarySavedAt ?? 0) > (serverVisit.summarySavedAt ?? 0);
  return {
    ...serverVisit,
    ...pickProgress(localVisit),
    // The phone checks out when a limit runs out, so the outcome of its copy does not depend on the time.
    ...getVisitOutcome(localVisit, localVisit.checkInAt),
    ...(isLocalSummaryNewer && pickSummary(localVisit)),
  };
}

/** Returns the visits as they will be once the server has the phone's work, newest first. */
export function overlayVisits(
  serverVisits: readonly Visit[],
  localVisits: readonly Visit[],
  queueItems: readonly QueueItem<Operation>[],
): Visit[] {
  const visitsById = new Map(serverVisits.map(visit => [visit.id, visit]));
  for (const localVisit of localVisits) {
    const serverVisit = visitsById.get(localVisit.id);
    visitsById.set(localVisit.id, serverVisit ? mergeVersions(serverVisit, localVisit) : localVisit);
  }
  for (const {operation} of queueItems) {
    if (operation.kind === 'visitSummary') {
      const visit = visitsById.get(operation.visitId);
      if (visit !== undefined) {
        visitsById.set(visit.id, {...visit, ...operation.summary});
      }
    }
  }
  return [...visitsById.values()].sort((first, second) => second.checkInAt - first.checkInAt);
}
