import {Query} from 'firebase-admin/firestore';

import {listReadings, rollUp} from '__tests__/support/rollups';
import {DEFAULT_SITE_SETTINGS} from 'domain/sites/schemas';
import {HOUR_MS} from 'domain/time';
import {getJobCollection} from 'functions/src/jobs/job';
import {getPageRef, getSubscriberCollection} from 'functions/src/publicPages/collections';
import {fanOutUpdateJob, startDueUpdates} from 'functions/src/publicPages/subscriptions/weeklyUpdates';

import {createPublishedSite, FIRST_UPDATE_TIME} from './support';

const EMAIL = 'ada@example.org';

function listUpdates({inbox}) {
  return inbox.mails.filter(({subject}) => subject.startsWith('Last week'));
}

afterEach(() => jest.restoreAllMocks());

describe('subscribing', () => {
  it('confirms by the button, and not by opening the link', async () => {
    const site = await createPublishedSite();
    const confirmationUrl = await site.requestSubscription(EMAIL);

    await fetch(confirmationUrl);
    expect((await site.readPage()).subscriberCount).toBe(0);

    await fetch(confirmationUrl, {method: 'POST'});
    await fetch(confirmationUrl, {method: 'POST'});
    expect((await site.readPage()).subscriberCount).toBe(1);
  });

  it('gives the same reply for an unknown, a pending and a confirmed address', async () => {
    const site = await createPublishedSite();
    await site.subscribe(EMAIL);
    await site.requestSubscription('pending@example.org');

    const replies = new Set();
    for (const email of [EMAIL, 'pending@example.org', 'unknown@example.org']) {
      const response = await site.postForm(email);
      replies.add(`${response.status} ${await response.text()}`);
    }

    expect(replies.size).toBe(1);
  });

  it('sends an unconfirmed address nothing after the first e-mail', async () => {
    const site = await createPublishedSite();
    await site.subscribe('other@example.org');
    await site.requestSubscription(EMAIL);

    await site.requestSubscription(EMAIL);
    await site.runFirstUpdate();

    expect(site.listMails(EMAIL)).toHaveLength(1);
  });

  it('expires an unconfirmed request after 48 hours, and accepts a new one', async () => {
    const site = await createPublishedSite();
    const confirmationUrl = await site.requestSubscription(EMAIL);
    site.clock.advance(48 * HOUR_MS);

    expect((await fetch(confirmationUrl, {method: 'POST'})).status).toBe(404);
    expect((await site.subscribe(EMAIL)).status).toBe(200);
  });

  it('sends one mailbox three e-mails a day at most, over all pages and aliases', async () => {
    const site = await createPublishedSite();
    await site.run('createSite', {
      ...DEFAULT_SITE_SETTINGS,
      siteId: 'weir',
      name: 'Weir',
      lat: 0,
      lng: 0,
      timezone: 'UTC',
    });
    await site.savePage({}, 'weir');
    const otherUrl = `${site.context.functionsUrl}/pages/${(await site.readPage('weir')).slug}`;

    for (const email of [EMAIL, 'ada+1@example.org', 'a.da@example.org']) {
      for (const url of [site.pageUrl, otherUrl]) {
        await site.postForm(email, url);
        await site.runDueTasks();
      }
    }

    expect(site.inbox.mails).toHaveLength(3);
  });

  it('refuses the 21st request from one network within an hour', async () => {
    const site = await createPublishedSite();
    for (let index = 0; index < 20; index++) {
      await site.postForm(`visitor${index}@example.org`);
    }

    expect((await site.postForm(EMAIL)).status).toBe(429);
  });

  it('sends the confirmation once SMTP accepts mail again', async () => {
    const site = await createPublishedSite();
    site.inbox.isRefusing = true;
    await site.postForm(EMAIL);
    await site.runDueTasks();

    site.inbox.isRefusing = false;
    site.advanceMin(1);
    await site.runDueTasks();

    expect(site.listMails(EMAIL)).toHaveLength(1);
  });
});

describe('weekly update', () => {
  it('gives last week’s figures, and compares them with the week before', async () => {
    const site = await createPublishedSite();
    await site.subscribe(EMAIL);
    site.clock.setTime(FIRST_UPDATE_TIME - HOUR_MS);
    const twoWeeks = {start: '2026-06-07T23:00:00Z', end: '2026-06-21T23:00:00Z', stepMin: 15};
    await rollUp(
      site,
      listReadings('roof', 'power_kw', twoWeeks, index => (index < 7 * 96 ? 2 : 3)),
    );
    expect(listUpdates(site)).toHaveLength(0);

    await site.runFirstUpdate();

    const [{text}] = listUpdates(site);
    expect(text).toContain('from 15 June to 21 June 2026');
    expect(text).toContain('Generated: 504 kWh');
    expect(text).toContain('50% more than the week before');
  });

  it('unsubscribes with one POST to the List-Unsubscribe URL, also while the page is disabled', async () => {
    const site = await createPublishedSite();
    await site.subscribe(EMAIL);
    await site.runFirstUpdate();
    await site.savePage({enabled: false});
    const [{headers}] = listUpdates(site);
    const unsubscribeUrl = headers['list-unsubscribe'].slice(1, -1);

    await fetch(unsubscribeUrl);
    expect((await site.readPage()).subscriberCount).toBe(1);

    await fetch(unsubscribeUrl, {
      method: 'POST',
      body: new URLSearchParams(headers['list-unsubscribe-post']),
    });
    expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
    expect((await site.readPage()).subscriberCount).toBe(0);
    expect((await getSubscriberCollection(site.context.firestore, site.address).get()).size).toBe(0);
  });

  it('links to the page after unsubscribing', async () => {
    const site = await createPublishedSite();
    const unsubscribeUrl = (await site.requestSubscription(EMAIL)).replace(/confirm$/, 'unsubscribe');

    const response = await fetch(unsubscribeUrl, {method: 'POST'});

    expect(await response.text()).toContain(`href="${site.pageUrl}"`);
  });

  it('fans out over jobs, and sends nothing twice when they are repeated', async () => {
    const site = await createPublishedSite();
    const {context, address} = site;
    const batch = context.firestore.batch();
    for (let index = 0; index < 26; index++) {
      const id = `visitor${index}`;
      const subscriber = {
        ...address,
        id,
        email: `${id}@example.org`,
        token: id,
        confirmed: true,
        createdAt: 0,
        lastMailDueAt: null,
        expiresAt: null,
      };
      batch.set(getSubscriberCollection(context.firestore, address).doc(id), subscriber);
    }
    await batch.update(getPageRef(context.firestore, address), {subscriberCount: 26}).commit();
    await site.runFirstUpdate();

    await fanOutUpdateJob.run(context, {...address, dueAt: FIRST_UPDATE_TIME});
    expect(
      (await getJobCollection(context.firestore).where('type', '==', 'sendWeeklyUpdate').get()).size,
    ).toBe(2);
    await site.runDueTasks();

    expect(listUpdates(site)).toHaveLength(26);
  });

  it('delivers to the others when one address fails, and to that one afterwards', async () => {
    const site = await createPublishedSite();
    await site.subscribe(EMAIL);
    await site.subscribe('bo@example.org');
    jest.spyOn(site.context.mailer, 'send').mockRejectedValueOnce(new Error('Mailbox unavailable'));

    await site.runFirstUpdate();
    expect(listUpdates(site)).toHaveLength(1);

    site.advanceMin(1);
    await site.runDueTasks();
    expect(
      listUpdates(site)
        .flatMap(({to}) => to)
        .sort(),
    ).toEqual([EMAIL, 'bo@example.org']);
  });

  it('sends nothing for a disabled page', async () => {
    const site = await createPublishedSite();
    await site.subscribe(EMAIL);
    await site.savePage({enabled: false});

    await site.runFirstUpdate();

    expect(listUpdates(site)).toHaveLength(0);
  });

  it('reads no document when no update is due', async () => {
    const site = await createPublishedSite();
    await site.subscribe(EMAIL);
    await site.runFirstUpdate();
    const queryReads = jest.spyOn(Query.prototype, 'get');

    await startDueUpdates(site.context);

    const snapshots = await Promise.all(queryReads.mock.results.map(({value}) => value));
    expect(snapshots.map(({size}) => size)).toEqual([0]);
  });
});
