import {createHash} from 'node:crypto';

import type {Response} from 'express';
import {html, raw} from 'hono/html';

import {getPagesUrl} from 'domain/publicPages/links';
import {THEMES} from 'domain/theme/colors';
import type {ServerContext} from 'functions/src/context';

import {renderLogo, type Markup} from './parts';
import {REFRESH_SCRIPT} from './refreshScript';
import {buildStylesheet} from './styles';

/** Longer than the script's interval, because a reload also empties the subscription form. */
const NO_SCRIPT_REFRESH_SEC = 300;

export interface HtmlDocument {
  title: string;
  body: Markup;
  /** Makes the document a site's page: previewed in links, indexed and refreshed. */
  preview?: {description: string; url: string};
  isFramingRefused?: boolean;
}

function getHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

function renderPreviewTags(title: string, {description, url}: NonNullable<HtmlDocument['preview']>): Markup {
  return html`
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${url}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Fieldwatt" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta name="twitter:card" content="summary" />
    <noscript><meta http-equiv="refresh" content="${NO_SCRIPT_REFRESH_SEC}" /></noscript>
    ${raw(`<script type="module">${REFRESH_SCRIPT}</script>`)}
  `;
}

export function sendDocument(
  {functionsUrl}: ServerContext,
  response: Response,
  {title, body, preview, isFramingRefused}: HtmlDocument,
): void {
  const stylesheet = buildStylesheet(new URL(getPagesUrl(functionsUrl)).pathname);
  const policy = [
    "default-src 'none'",
    `style-src ${getHashSource(stylesheet)}`,
    `script-src ${getHashSource(REFRESH_SCRIPT)}`,
    "font-src 'self'",
    'img-src data:',
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    ...(isFramingRefused ? ["frame-ancestors 'none'"] : []),
  ];
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${Object.values(THEMES).map(
          ({mode, colors}) =>
            html`<meta
              name="theme-color"
              media="(prefers-color-scheme: ${mode})"
              content="${colors.page}" />`,
        )}
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(renderLogo().toString())}" />
        ${preview ? renderPreviewTags(title, preview) : html`<meta name="robots" content="noindex" />`}
        ${raw(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        ${raw(body.toString().replace(/\n\s+/g, '\n'))}
      </body>
    </html>`;
  response.set('Content-Security-Policy', policy.join('; ')).type('html').send(document.toString());
}
