import {useDevice} from 'src/device';
import {enqueueMediaRemoval} from 'src/sync/logbook/logbookOutbox';
import {removeMediaCopy} from 'src/sync/logbook/mediaFiles';

import {useQueue} from './useQueue';
import {useVisitTracker} from './useVisitTracker';

/** Returns a function that gives up a failed item, the items that depend on it, and their data on the phone. */
export function useDiscardUnsentItem(): (itemId: string) => void {
  const {files} = useDevice();
  const queue = useQueue();
  const tracker = useVisitTracker();
  return itemId => {
    for (const {id, orgId, operation} of queue.discardFailedItem(itemId)) {
      if (operation.kind === 'visitCheckIn') {
        tracker.discardVisit(operation.visitId);
      } else if (operation.kind === 'mediaUpload') {
        removeMediaCopy(files, operation.copy);
        // The server has this file's record, which would otherwise wait for the file for ever.
        if (id === itemId) {
          enqueueMediaRemoval(queue, {orgId, siteName: operation.siteName}, operation.media);
        }
      }
    }
  };
}
