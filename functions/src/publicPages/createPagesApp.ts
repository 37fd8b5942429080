import {readFile} from 'node:fs/promises';

import express, {type ErrorRequestHandler, type Express, type Request} from 'express';
import * as logger from 'firebase-functions/logger';
import {number, object, string, ValidationError} from 'yup';

import {emailSchema} from 'domain/accounts/schemas';
import {CommandError} from 'domain/commands/commandError';
import {getPageUrl} from 'domain/publicPages/links';
import type {PublicPage} from 'domain/publicPages/types';
import type {ServerContext} from 'functions/src/context';
import {getIpAddress} from 'functions/src/ipAddress';

import {findEnabledPage} from './collections';
import {createViewReader} from './createViewReader';
import {sendDocument} from './html/document';
import {sendMessagePage, type Message} from './html/messagePage';
import {renderEmbed, renderSitePage} from './html/sitePage';
import {FONT_FILES} from './html/styles';
import {createSubscriptionRouter} from './subscriptions/createSubscriptionRouter';
import {requestSubscription} from './subscriptions/requestSubscription';
import type {PageView} from './view/types';

const NOT_FOUND_MESSAGE: Message = {
  status: 404,
  icon: 'missing',
  title: 'There’s no page here',
  text: 'The link may be incomplete, or the page is no longer public.',
};

const UNAVAILABLE_MESSAGE: Message = {
  status: 503,
  icon: 'error',
  title: 'This page is unavailable',
  text: 'Something went wrong on our side. Please try again in a moment.',
};

const querySchema = object({period: string(), assets: number().integer().min(1).default(1)});

async function handleSubscription(
  context: ServerContext,
  page: PublicPage,
  request: Request,
): Promise<Message> {
  const pageUrl = getPageUrl(context.functionsUrl, page.slug);
  const typedEmail = typeof request.body?.email === 'string' ? request.body.email : '';
  try {
    await requestSubscription(context, page, emailSchema.validateSync(typedEmail), getIpAddress(request));
  } catch (error) {
    if (!(error instanceof ValidationError || error instanceof CommandError)) {
      throw error;
    }
    return {
      status: error instanceof CommandError ? 429 : 400,
      icon: 'mail',
      title: 'Get the weekly update',
      text: 'You aren’t subscribed yet.',
      form: {pageUrl, email: typedEmail, errorMessage: error.message},
    };
  }
  return {
    icon: 'mail',
    title: 'Check your inbox',
    text: 'Open the link in our e-mail to confirm. If you’ve asked before, use the e-mail you got then.',
    link: {label: 'Back to the page', url: pageUrl},
  };
}

/** Returns the handler of the HTTP function `pages`. A route that sends nothing ends in the 404 page. */
export function createPagesApp(getContext: () => ServerContext): Express {
  const readView = createViewReader();
  const app = express().disable('x-powered-by');

  async function findView(request: Request<{slug: string}>): Promise<PageView | null> {
    const context = getContext();
    const page = await findEnabledPage(context.firestore, request.params.slug);
    if (page === null || !querySchema.isValidSync(request.query)) {
      return null;
    }
    const {period, assets} = querySchema.cast(request.query);
    return readView(context, page, {period, assetPageNumber: assets});
  }

  app.use((_request, response, next) => {
    // No cache may answer without asking, or a disabled page would stay visible.
    response.set({
      'Cache-Control': 'private, no-cache',
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
    });
    next();
  });

  for (const {name, resolvePath} of FONT_FILES) {
    app.get(`/fonts/${name}`, async (_request, response) => {
      const bytes = await readFile(resolvePath());
      response.set('Cache-Control', 'public, max-age=31536000, immutable').type('font/ttf').send(bytes);
    });
  }

  app.use('/subscriptions', createSubscriptionRouter(getContext));

  for (const [path, renderView] of Object.entries({'/:slug': renderSitePage, '/:slug/embed': renderEmbed})) {
    app.get(path, async (request: Request<{slug: string}>, response, next) => {
      const context = getContext();
      const view = await findView(request);
      if (view === null) {
        return next();
      }
      sendDocument(
        context,
        response,
        renderView(view, getPageUrl(context.functionsUrl, request.params.slug)),
      );
    });
  }

  app.get('/:slug/data.json', async (request, response, next) => {
    const view = await findView(request);
    if (view === null) {
      return next();
    }
    response.set('Access-Control-Allow-Origin', '*').json(view);
  });

  app.post('/:slug/subscribe', async (request, response, next) => {
    const context = getContext();
    const page = await findEnabledPage(context.firestore, request.params.slug);
    if (page === null) {
      return next();
    }
    sendMessagePage(context, response, await handleSubscription(context, page, request));
  });

  // The path is not logged, since it can hold a subscriber's token.
  const sendError: ErrorRequestHandler = (error, request, response, _next) => {
    const isMalformedPath = error instanceof URIError;
    if (!isMalformedPath) {
      logger.error(`A ${request.method} request for a public page failed`, error);
    }
    sendMessagePage(getContext(), response, isMalformedPath ? NOT_FOUND_MESSAGE : UNAVAILABLE_MESSAGE);
  };

  return app
    .use((_request, response) => sendMessagePage(getContext(), response, NOT_FOUND_MESSAGE))
    .use(sendError);
}
