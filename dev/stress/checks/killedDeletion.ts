import type {DocumentSnapshot} from 'firebase-admin/firestore';

import {DAY_MS, getUtcDate, HOUR_MS} from 'domain/time';

import type {FunctionInstance} from '../functionInstance';
import {deliverJobEvents, listJobTypes, type StressHarness} from '../harness';
import {runKillPoints} from '../killPoints';
import {buildCommandRequest, sendAcceptedRequest, sendReadings} from '../requests';
import {addOverheatRules, createSite, OVERHEAT_THRESHOLD_C, type StressSite} from '../site';
import {expectFiles, readAllDocuments} from '../storedData';
import {requestSubscriptions} from '../subscribers';
import {generateEnergy} from '../tally';

/** Gives the site one of everything that must go with it. */
async function populateSite(
  harness: StressHarness,
  instance: FunctionInstance,
  site: StressSite,
): Promise<void> {
  const {siteId, assetIds} = site;
  const now = harness.clock.now();
  await addOverheatRules(site);
  await sendReadings(instance, site, [
    ...generateEnergy(harness.random, assetIds, {start: now - DAY_MS, end: now}, HOUR_MS),
    {sourceId: assetIds[0], metric: 'temp_c', ts: now, value: OVERHEAT_THRESHOLD_C + 10},
  ]);
  await requestSubscriptions(harness, site, ['reader@fieldwatt.test']);
  await site.runCommand('createReport', {siteId, periodStart: getUtcDate(now), periodEnd: getUtcDate(now)});
  await site.runCommand('editNotebook', {
    assetId: assetIds[0],
    section: 'wiring',
    noteId: null,
    body: 'The isolator is behind the tower door.',
    baseBody: '',
    editedAt: now,
  });
  await instance.runDueTasks();
}

/** Resolved alerts and their notifications stay as history, and a receipt expires by itself. */
function isKept(snapshot: DocumentSnapshot): boolean {
  const collectionName = snapshot.ref.parent.id;
  return collectionName === 'alerts'
    ? snapshot.get('isResolved')
    : ['commandReceipts', 'notifications'].includes(collectionName);
}

export function runCheck(harness: StressHarness): Promise<string> {
  const {context, comparisons} = harness;
  return runKillPoints(harness, async firstInstance => {
    const site = await createSite(harness, 1);
    await populateSite(harness, firstInstance, site);
    const request = buildCommandRequest(site, 'deleteSite', {siteId: site.siteId});
    return {
      async runWork(instance) {
        await sendAcceptedRequest(instance, request);
        await deliverJobEvents(harness, instance);
      },
      async verifyOutcome(instance) {
        // The schedule of the nightly calibration removes itself when it is next due.
        harness.clock.advance(DAY_MS);
        await instance.runDueTasks();
        const orphans = (await readAllDocuments(context.firestore)).filter(snapshot => {
          const content = snapshot.ref.path + JSON.stringify(snapshot.data());
          return !isKept(snapshot) && [site.siteId, ...site.assetIds].some(id => content.includes(id));
        });
        comparisons.expectEqual(
          'orphans',
          orphans.map(({ref}) => ref.path),
          [],
        );
        comparisons.expectEqual('jobs left', await listJobTypes(harness), []);
        await expectFiles(harness, []);
      },
    };
  });
}
