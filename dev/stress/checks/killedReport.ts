import {DAY_MS, getUtcDate, HOUR_MS} from 'domain/time';
import {getReportCollection} from 'functions/src/reports/collections';

import {deliverJobEvents, type StressHarness} from '../harness';
import {runKillPoints} from '../killPoints';
import {buildCommandRequest, sendAcceptedRequest, sendReadings} from '../requests';
import {createSite} from '../site';
import {expectFiles} from '../storedData';
import {generateEnergy} from '../tally';

export function runCheck(harness: StressHarness): Promise<string> {
  const {context, clock, random, comparisons} = harness;
  return runKillPoints(harness, async firstInstance => {
    const site = await createSite(harness, 1);
    const now = clock.now();
    const intervals = generateEnergy(
      random,
      site.assetIds,
      {start: now - 4 * DAY_MS, end: now - 2 * DAY_MS},
      HOUR_MS,
    );
    await sendReadings(firstInstance, site, intervals);
    await firstInstance.runDueTasks();
    const period = {periodStart: getUtcDate(now - 5 * DAY_MS), periodEnd: getUtcDate(now - DAY_MS)};
    const request = buildCommandRequest(site, 'createReport', {siteId: site.siteId, ...period});
    return {
      async runWork(instance) {
        await sendAcceptedRequest(instance, request);
        await deliverJobEvents(harness, instance);
      },
      async verifyOutcome() {
        const {docs} = await getReportCollection(context.firestore, site.orgId).get();
        const {state, headline, fileKey} = docs[0].data();
        const energyKwh = intervals.reduce((sum, {value}) => sum + value, 0);
        comparisons.expectEqual('report count', docs.length, 1);
        comparisons.expectEqual('state', state, 'ready');
        comparisons.expectEqual('energy', headline?.energyKwh?.toFixed(3), energyKwh.toFixed(3));
        const pdf = fileKey === null ? null : await context.mediaStore.read(fileKey);
        comparisons.expectMatch('file', pdf?.toString('latin1') ?? '', /^%PDF-.*%%EOF\s*$/s);
        await expectFiles(harness, [fileKey ?? '']);
      },
    };
  });
}
