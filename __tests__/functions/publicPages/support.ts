import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import express from 'express';

import {registerCleanup} from '__tests__/support/cleanup';
import {createMonitoredSite, SITE_ID} from '__tests__/support/monitoredSite';
import {getPageRef} from 'functions/src/publicPages/collections';
import {createPagesApp} from 'functions/src/publicPages/createPagesApp';

/** Monday 22 June 2026, 08:00 in Devon: the first weekly update after the test server's start time. */
export const FIRST_UPDATE_TIME = Date.parse('2026-06-22T07:00:00Z');

/** A monitored site with an enabled page, served on loopback behind a body parser like the runtime's. */
export async function createPublishedSite({
  assets = {roof: {}} as object,
  metrics = ['power', 'energy', 'co2'],
  site: settings = {},
} = {}) {
  const site = await createMonitoredSite(assets, {site: {co2KgPerKwh: 0.2, ...settings}});
  const {context, inbox} = site;
  const server = express()
    .use(express.urlencoded())
    .use(
      '/pages',
      createPagesApp(() => context),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  context.functionsUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const savePage = (change, siteId = SITE_ID) =>
    site.run('savePublicPage', {siteId, enabled: true, metrics, ...change});
  const readPage = async (siteId = SITE_ID) =>
    (await getPageRef(context.firestore, {...site.address, siteId}).get()).data();
  await savePage({});
  const pageUrl = `${context.functionsUrl}/pages/${(await readPage()).slug}`;
  const postForm = (email, url = pageUrl) =>
    fetch(`${url}/subscribe`, {method: 'POST', body: new URLSearchParams({email})});
  const listMails = email => inbox.mails.filter(({to}) => to.includes(email));

  async function requestSubscription(email) {
    await postForm(email);
    await site.runDueTasks();
    return listMails(email)
      .at(-1)
      .text.match(/http\S+\/confirm/)[0];
  }

  return {
    ...site,
    pageUrl,
    savePage,
    readPage,
    postForm,
    listMails,
    fetchText: async (suffix = '') => (await fetch(pageUrl + suffix)).text(),
    fetchView: async (query = '') => (await fetch(`${pageUrl}/data.json${query}`)).json(),
    fetchStatus: async (suffix = '') => (await fetch(pageUrl + suffix)).status,
    /** Resolves to the link in the confirmation e-mail. */
    requestSubscription,
    subscribe: async email => fetch(await requestSubscription(email), {method: 'POST'}),
    async runFirstUpdate() {
      site.clock.setTime(FIRST_UPDATE_TIME);
      await site.runDueTasks();
    },
  };
}

export function findValue(figures, id) {
  return figures.find(figure => figure.id === id)?.value;
}
