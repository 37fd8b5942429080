import type {Response} from 'express';
import {html} from 'hono/html';

import type {ServerContext} from 'functions/src/context';

import {sendDocument} from './document';
import {renderLogo, renderSubscriptionForm, type SubscriptionForm} from './parts';

/** Strokes in a view box of 24. */
const ICONS = {
  mail: {tone: 'accent', path: 'M4 6h16v12H4zM4 7l8 6 8-6'},
  success: {tone: 'ok', path: 'M5 12.5l4.5 4.5L19 7.5'},
  missing: {tone: 'neutral', path: 'M10.5 4a6.5 6.5 0 1 0 0 13a6.5 6.5 0 0 0 0-13M15.5 15.5L20 20'},
  expired: {tone: 'warning', path: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 7v5l3 2'},
  error: {tone: 'fault', path: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 7.5v5M12 16.5v.01'},
};

export interface Message {
  icon: keyof typeof ICONS;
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
  const icon = ICONS[message.icon];
  const body = html`<main class="message">
    <div class="card">
      <svg class="message-icon tone-${icon.tone}" viewBox="0 0 24 24" aria-hidden="true">
        <path d="${icon.path}" />
      </svg>
      <h1>${title}</h1>
      <p>${text}</p>
      ${submitLabel && html`<form method="post"><button class="button">${submitLabel}</button></form>`}
      ${link && html`<a class="button" href="${link.url}">${link.label}</a>`}
      ${form && renderSubscriptionForm(form)}
    </div>
    <p class="credit note">${renderLogo()} Monitored with Fieldwatt</p>
  </main>`;
  sendDocument(context, response.status(status), {title, body, isFramingRefused: submitLabel !== undefined});
}
