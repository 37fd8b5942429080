import {WriteBatch} from 'firebase-admin/firestore';

import {createMonitoredSite} from '__tests__/support/monitoredSite';
import {refreshSiteSummary} from 'functions/src/sites/refreshSiteSummary';

/** Enough for two commits. */
const ASSET_COUNT = 16;
const {commit} = WriteBatch.prototype;

afterEach(() => jest.restoreAllMocks());

/** A site whose last request, of 1 kW from each asset, this instance served a minute ago. */
async function createCachedSite(assetCount) {
  const ids = Array.from({length: assetCount}, (_, index) => `inverter-${index}`);
  const site = await createMonitoredSite(Object.fromEntries(ids.map(id => [id, {}])));
  const sendAll = values => site.send(Object.fromEntries(ids.map(id => [id, values])));
  await sendAll({power_kw: 1});
  site.advanceMin(1);
  return {...site, sendAll};
}

/** Holds back the next commit until the one after it has ended and `runInBetween` has resolved. */
function reorderCommits(runInBetween) {
  let secondCommit;
  const isReleased = new Promise(resolve => (secondCommit = resolve)).then(runInBetween);
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(async function () {
      await isReleased;
      return commit.call(this);
    })
    .mockImplementationOnce(function () {
      const result = commit.call(this);
      secondCommit(result);
      return result;
    });
}

describe('the summary of a cached request', () => {
  it('is in the commit of its readings', async () => {
    const site = await createCachedSite(2);
    const commits = jest.spyOn(WriteBatch.prototype, 'commit');
    await site.sendAll({power_kw: 2});

    expect(commits).toHaveBeenCalledTimes(1);
    expect((await site.getSummary()).power.generationKw).toBe(4);
  });

  it('shows no alert of a commit that failed', async () => {
    const site = await createCachedSite(ASSET_COUNT);
    jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('Connection lost'));
    await expect(site.sendAll({power_kw: 1, fault_code: 7})).rejects.toThrow('Connection lost');

    expect((await site.getSummary()).openAlertCount).toBe(0);
  });

  it('is completed when a refresh replaces it before an earlier commit ends', async () => {
    const site = await createCachedSite(ASSET_COUNT);
    reorderCommits(() => refreshSiteSummary(site.context, site.address));
    await site.sendAll({power_kw: 2});
    await site.runDueTasks();

    expect((await site.getSummary()).power.generationKw).toBe(2 * ASSET_COUNT);
  });
});
