import {deliverJobEvents, type StressHarness} from '../harness';
import {runKillPoints} from '../killPoints';
import {createSite} from '../site';
import {requestSubscriptions} from '../subscribers';

/** A subscriber's e-mail is never lost. Only a kill between SMTP's acceptance and its record repeats it. */
export async function runCheck(harness: StressHarness): Promise<string> {
  const {inbox, comparisons} = harness;
  let repeatCount = 0;
  const summary = await runKillPoints(harness, async () => {
    await requestSubscriptions(harness, await createSite(harness, 0), ['reader@fieldwatt.test']);
    return {
      runWork: instance => deliverJobEvents(harness, instance),
      async verifyOutcome() {
        comparisons.expectBetween('e-mail count', inbox.mails.length, 1, 2);
        repeatCount += inbox.mails.length > 1 ? 1 : 0;
      },
    };
  });
  comparisons.expectBetween('kill points that repeat the e-mail', repeatCount, 0, 1);
  return summary;
}
