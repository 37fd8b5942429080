import {doc} from 'firebase/firestore';

import type {IngestLog, IngestLogName} from 'domain/ingest/types';
import {observeDocument, type Observer} from 'src/networking/observe';
import {getOrganisationCollection, type OrganisationBackend} from 'src/networking/paths';
import type {Unsubscribe} from 'src/types/common';

/** A log that has not been written yet is reported as empty. */
export function observeIngestLog<Item>(
  backend: OrganisationBackend,
  siteId: string,
  name: IngestLogName,
  observer: Observer<Item[]>,
): Unsubscribe {
  const ref = doc(getOrganisationCollection(backend, 'sites', siteId, 'ingestLogs'), name);
  return observeDocument<IngestLog<Item>>(ref, {
    ...observer,
    onData: log => observer.onData(log?.items ?? []),
  });
}
