import {HOUR_MS} from 'domain/time';

import {createDueWork, verifyDueWork} from '../dueWork';
import {runRecovery, type StressHarness} from '../harness';
import {buildUploadRequest, sendRequest} from '../requests';
import {createPhoto} from '../visit';

export async function runCheck(harness: StressHarness): Promise<string> {
  const {clock, random, comparisons, inbox, pushLog, diskMediaStore} = harness;
  const instance = await harness.startInstance({usesDiskMediaStore: true});
  const {site, visit} = await createDueWork(harness, instance);
  const photo = await createPhoto(harness, visit, random.getInteger(1000, 100_000));
  const uploadPhoto = async (): Promise<number> =>
    (await sendRequest(instance, buildUploadRequest(site, photo.key, photo.bytes))).status;
  async function runForHours(hourCount: number): Promise<void> {
    for (let hour = 0; hour < hourCount; hour++) {
      await instance.runDueTasks();
      clock.advance(HOUR_MS);
    }
  }
  // The media store recovers first, so that the monthly report meets the SMTP outage too.
  const mediaOutageHours = random.getInteger(18, 24);
  const mailOutageHours = random.getInteger(40, 47);
  const delayMs = random.getInteger(500, 1500);

  inbox.isRefusing = true;
  pushLog.setBehaviour({isRefusing: true});
  diskMediaStore.setFaults({isFailing: true});
  comparisons.expectEqual('upload status during the outage', await uploadPhoto(), 503);
  await runForHours(mediaOutageHours);
  diskMediaStore.setFaults({});
  await runForHours(mailOutageHours - mediaOutageHours);
  comparisons.expectEqual(
    'deliveries during the outage',
    inbox.mails.length + pushLog.listPushes().length,
    0,
  );

  Object.assign(inbox, {isRefusing: false, delayMs});
  pushLog.setBehaviour({isRefusing: false, delayMs});
  diskMediaStore.setFaults({delayMs});
  comparisons.expectEqual('upload status afterwards', await uploadPhoto(), 200);
  // The second run of the schedule begins while the first still waits for the slow services.
  await Promise.all([instance.runDueTasks(), instance.runDueTasks()]);
  await runRecovery(harness, instance);

  await verifyDueWork(harness, site);
  comparisons.expectEqual(
    'photo is stored',
    (await diskMediaStore.read(photo.key))?.equals(photo.bytes),
    true,
  );
  return `media refused for ${mediaOutageHours} h, SMTP and push for ${mailOutageHours} h, then all ${delayMs} ms slow`;
}
