import {Router, type Request, type Response} from 'express';

import {getPageUrl} from 'domain/publicPages/links';
import {getSiteCollection} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';
import {getPageRef, type Subscriber} from 'functions/src/publicPages/collections';
import {sendMessagePage, type Message} from 'functions/src/publicPages/html/messagePage';

import {confirmSubscriber, deleteSubscriber, findSubscriber} from './subscribers';

const EXPIRED_MESSAGE: Message = {
  status: 404,
  icon: 'expired',
  title: 'This link has expired',
  text: 'To get the weekly update, subscribe again on the site’s page.',
};

const UNSUBSCRIBED_MESSAGE: Message = {
  icon: 'success',
  title: 'You’re unsubscribed',
  text: 'You won’t get any more updates, and your address has been deleted.',
};

/** Returns null when the subscriber's page is disabled or deleted. */
async function readSubscribedPage(
  {firestore, functionsUrl}: ServerContext,
  subscriber: Subscriber,
): Promise<{siteName: string; url: string} | null> {
  const page = (await getPageRef(firestore, subscriber).get()).data();
  const site = (await getSiteCollection(firestore, subscriber.orgId).doc(subscriber.siteId).get()).data();
  return page?.enabled && site ? {siteName: site.name, url: getPageUrl(functionsUrl, page.slug)} : null;
}

async function handleConfirmation(
  context: ServerContext,
  token: string,
  isSubmitted: boolean,
): Promise<Message> {
  const subscriber = await findSubscriber(context, token);
  const page = subscriber && (await readSubscribedPage(context, subscriber));
  if (subscriber === null || page === null) {
    return EXPIRED_MESSAGE;
  }
  if (!isSubmitted && !subscriber.confirmed) {
    return {
      icon: 'mail',
      title: 'Get the weekly update?',
      text: `You’ll get one short e-mail from ${page.siteName} every Monday, and can stop it at any time.`,
      submitLabel: 'Confirm subscription',
    };
  }
  await confirmSubscriber(context, subscriber);
  return {
    icon: 'success',
    title: 'You’re subscribed',
    text: `Look out for the update from ${page.siteName} on Monday morning.`,
    link: {label: 'See it live', url: page.url},
  };
}

/** Works while the page is disabled, too. */
async function handleUnsubscription(
  context: ServerContext,
  token: string,
  isSubmitted: boolean,
): Promise<Message> {
  const subscriber = await findSubscriber(context, token);
  if (subscriber === null) {
    return UNSUBSCRIBED_MESSAGE;
  }
  const page = await readSubscribedPage(context, subscriber);
  if (!isSubmitted) {
    return {
      icon: 'mail',
      title: 'Stop the weekly update?',
      text: `You’ll get no more e-mails from ${page?.siteName ?? 'this site'}.`,
      submitLabel: 'Unsubscribe',
    };
  }
  await deleteSubscriber(context, subscriber);
  return page
    ? {...UNSUBSCRIBED_MESSAGE, link: {label: 'Back to the page', url: page.url}}
    : UNSUBSCRIBED_MESSAGE;
}

/** Mail scanners follow links, so GET only shows a button and POST makes the change. */
export function createSubscriptionRouter(getContext: () => ServerContext): Router {
  const router = Router();
  for (const [action, handleAction] of Object.entries({
    confirm: handleConfirmation,
    unsubscribe: handleUnsubscription,
  })) {
    const respond = async (request: Request<{token: string}>, response: Response): Promise<void> => {
      const context = getContext();
      sendMessagePage(
        context,
        response,
        await handleAction(context, request.params.token, request.method === 'POST'),
      );
    };
    router.route(`/:token/${action}`).get(respond).post(respond);
  }
  return router;
}
