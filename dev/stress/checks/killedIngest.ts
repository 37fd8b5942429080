import {DAY_MS, HOUR_MS} from 'domain/time';

import type {StressHarness} from '../harness';
import {runKillPoints} from '../killPoints';
import {sendReadings} from '../requests';
import {addOverheatRules, createSite, OVERHEAT_THRESHOLD_C} from '../site';
import {readAlerts, readEnergy, readSamples} from '../storedData';
import {generateEnergy, tallyEnergy, tallySamples} from '../tally';

/** More than one slice of a request, so that a kill leaves a part of it stored. */
const HISTORY_MS = 35 * DAY_MS;
/** More than one commit takes, for the same reason. */
const ASSET_COUNT = 16;

/** The kill can hit the request, or the rollup and the alert's delivery that follow it. */
export function runCheck(harness: StressHarness): Promise<string> {
  const {clock, random, comparisons, inbox} = harness;
  return runKillPoints(harness, async () => {
    const site = await createSite(harness, ASSET_COUNT);
    await addOverheatRules(site);
    const now = clock.now();
    const intervals = generateEnergy(random, site.assetIds, {start: now - HISTORY_MS, end: now}, HOUR_MS);
    const readings = [
      ...intervals,
      {sourceId: site.assetIds[0], metric: 'temp_c' as const, ts: now, value: OVERHEAT_THRESHOLD_C + 10},
    ];
    return {
      async runWork(instance) {
        await sendReadings(instance, site, readings);
        await instance.runDueTasks();
      },
      async verifyOutcome() {
        comparisons.expectNumbers('samples', await readSamples(harness, site), tallySamples(readings));
        comparisons.expectNumbers('energy', await readEnergy(harness, site), tallyEnergy(intervals));
        comparisons.expectEqual('alert count', (await readAlerts(harness, site)).length, 1);
        const notifications = await harness.context.firestore.collectionGroup('notifications').get();
        comparisons.expectEqual('notification count', notifications.size, 1);
        // A kill between SMTP's acceptance and its record repeats the e-mail.
        comparisons.expectBetween('e-mail count', inbox.mails.length, 1, 2);
      },
    };
  });
}
