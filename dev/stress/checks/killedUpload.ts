import {CHUNK_BYTES} from 'functions/src/media/firestoreMediaStore';

import type {StressHarness} from '../harness';
import {runKillPoints} from '../killPoints';
import {buildUploadRequest, sendAcceptedRequest} from '../requests';
import {createSite} from '../site';
import {expectFiles} from '../storedData';
import {createPhoto, createVisit} from '../visit';

/** One photo is uploaded and removed, and another is uploaded and stays. */
export function runCheck(harness: StressHarness): Promise<string> {
  const {context, random, comparisons} = harness;
  return runKillPoints(harness, async firstInstance => {
    const site = await createSite(harness, 0);
    const visit = await createVisit(harness, site);
    const photo = await createPhoto(harness, visit, CHUNK_BYTES + random.getInteger(1, CHUNK_BYTES));
    const removedPhoto = await createPhoto(harness, visit, CHUNK_BYTES + 1);
    const firstUpload = buildUploadRequest(site, removedPhoto.key, removedPhoto.bytes);
    await sendAcceptedRequest(firstInstance, firstUpload);
    return {
      async runWork(instance) {
        await sendAcceptedRequest(instance, buildUploadRequest(site, photo.key, photo.bytes));
        await sendAcceptedRequest(instance, {...firstUpload, method: 'DELETE', body: undefined});
      },
      async verifyOutcome() {
        const storedBytes = await context.mediaStore.read(photo.key);
        comparisons.expectEqual('content is the same', storedBytes?.equals(photo.bytes), true);
        comparisons.expectEqual('uploaded', (await photo.ref.get()).get('uploaded'), true);
        comparisons.expectEqual('removed record exists', (await removedPhoto.ref.get()).exists, false);
        await expectFiles(harness, [photo.key]);
      },
    };
  });
}
