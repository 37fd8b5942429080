import {query, where} from 'firebase/firestore';

import type {IngestLog, IngestLogName} from 'domain/ingest/types';
import {observeQuery, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

/**
 * A log that has not been written yet is reported as empty. It is observed by a query, because a listener
 * on a missing document loses its creation when the emulator reports a concurrent commit first.
 */
export function observeIngestLog<Item>(
  backend: OrganisationBackend,
  siteId: string,
  name: IngestLogName,
  observer: Observer<Item[]>,
): Unsubscribe {
  const logs = getOrganisationCollection(backend, 'sites', siteId, 'ingestLogs');
  return observeQuery<IngestLog<Item>>(query(logs, where('__name__', '==', name)), {
    ...observer,
    onData: ([log]) => observer.onData(log?.items ?? []),
  });
}
