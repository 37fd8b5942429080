import type {Response} from 'express';
import {html} from 'hono/html';

import type {ServerContext} from 'functions/src/context';

import {sendDocument} from './document';
import {renderLogo, renderSubscriptionForm, type SubscriptionForm} from './parts';

export interface Message {
  /** 200 by default. */
  status?: number;
  title: string;
  text: string;
  /** The label of a button that posts to the page's own URL. */
  submitLabel?: string;
  link?: {label: string; url: string};
  form?: SubscriptionForm;
}

export function sendMessagePage(context: ServerContext, response: Response, message: Message): void {
  const {status = 200, title, text, submitLabel, link, form} = message;
  const body = html`<main class="message">
    <div class="card">
      ${renderLogo()}
      <h1>${title}</h1>
      <p>${text}</p>
      ${submitLabel && html`<form method="post"><button class="button">${submitLabel}</button></form>`}
      ${link && html`<a class="button" href="${link.url}">${link.label}</a>`}
      ${form && renderSubscriptionForm(form)}
    </div>
  </main>`;
  sendDocument(context, response.status(status), {title, body, isFramingRefused: submitLabel !== undefined});
}
