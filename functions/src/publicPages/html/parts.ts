import {html} from 'hono/html';

import {THEMES} from 'domain/theme/colors';
import {LOGO_PATHS} from 'domain/theme/logo';
import {toFigureQuantity} from 'functions/src/publicPages/view/formatFigure';
import type {Figure} from 'functions/src/publicPages/view/types';

/** Every value in an `html` template is escaped, unless it is itself Markup. */
export type Markup = ReturnType<typeof html>;

export interface SubscriptionForm {
  pageUrl: string;
  email?: string;
  errorMessage?: string;
}

export function renderLogo(): Markup {
  const {text, tones} = THEMES.dark;
  return html`<svg xmlns="http://www.w3.org/2000/svg" class="logo" viewBox="0 0 64 64" aria-hidden="true">
    <rect width="64" height="64" rx="18" fill="${tones.accent.fill}" />
    <path d="${LOGO_PATHS.bolt}" fill="${text.onAccent}" />
    <path
      d="${LOGO_PATHS.furrows}"
      fill="none"
      stroke="${text.onAccent}"
      stroke-width="3"
      stroke-linecap="round" />
  </svg>`;
}

export function renderQuantity(figure: Figure): Markup {
  const {value, unit} = toFigureQuantity(figure);
  return figure.value === null ? html`${value}` : html`${value} <small>${unit}</small>`;
}

export function renderFigures(figures: readonly Figure[], className: string): Markup | null {
  const items = figures.map(
    figure =>
      html`<div data-figure="${figure.id}">
        <dt>${figure.label}</dt>
        <dd>${renderQuantity(figure)}</dd>
      </div>`,
  );
  return items.length > 0 ? html`<dl class="figures ${className}">${items}</dl>` : null;
}

export function renderSubscriptionForm({pageUrl, email, errorMessage}: SubscriptionForm): Markup {
  return html`<form class="subscription" method="post" action="${pageUrl}/subscribe">
    <label for="email">E-mail address</label>
    <input
      id="email"
      name="email"
      type="email"
      autocomplete="email"
      required
      value="${email}"
      aria-describedby="email-note"
      aria-invalid="${String(errorMessage !== undefined)}" />
    <p id="email-note" class="${errorMessage ? 'error' : 'note'}">
      ${errorMessage ?? 'We’ll ask you to confirm, and use your address for nothing else.'}
    </p>
    <button class="button">Subscribe</button>
  </form>`;
}
