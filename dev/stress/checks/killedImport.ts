import {DAY_MS, HOUR_MS} from 'domain/time';

import {deliverJobEvents, type StressHarness} from '../harness';
import {buildImportRequests, formatEnergyFile, listImportOutcomes} from '../importFile';
import {runKillPoints} from '../killPoints';
import {sendAcceptedRequest} from '../requests';
import {createSite} from '../site';
import {expectFiles, readEnergy, readSamples} from '../storedData';
import {generateEnergy, tallyEnergy, tallySamples} from '../tally';

/** The file has two periods, so far apart that each is a chunk of the job. */
const PERIOD_AGES_MS = [210 * DAY_MS, 10 * DAY_MS];
const PERIOD_MS = 3 * DAY_MS;

export function runCheck(harness: StressHarness): Promise<string> {
  const {clock, random, comparisons} = harness;
  return runKillPoints(harness, async firstInstance => {
    const site = await createSite(harness, 1);
    const intervals = PERIOD_AGES_MS.map(ageMs => clock.now() - ageMs).flatMap(start =>
      generateEnergy(random, site.assetIds, {start, end: start + PERIOD_MS}, HOUR_MS),
    );
    const {upload, start} = buildImportRequests(site, formatEnergyFile(intervals));
    await sendAcceptedRequest(firstInstance, upload);
    return {
      async runWork(instance) {
        await sendAcceptedRequest(instance, start);
        await deliverJobEvents(harness, instance);
      },
      async verifyOutcome() {
        const samples = tallySamples(
          intervals.map(interval => ({...interval, metric: 'interval_energy_kwh'})),
        );
        comparisons.expectEqual('imports', await listImportOutcomes(harness, site), ['done']);
        comparisons.expectNumbers('samples', await readSamples(harness, site), samples);
        comparisons.expectNumbers('energy', await readEnergy(harness, site), tallyEnergy(intervals));
        await expectFiles(harness, []);
      },
    };
  });
}
