import {html} from 'hono/html';

import {isGeneratorType} from 'domain/assets/types';
import {formatRecentTime, formatUtcOffset} from 'domain/format/dates';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {formatCount, formatPercent} from 'domain/format/numbers';
import {formatPower} from 'domain/format/units';
import {buildEmbedSnippet} from 'domain/publicPages/links';
import {ASSET_TONES} from 'domain/theme/colors';
import {getUtcOffsetMin} from 'domain/time';
import {formatFigure} from 'functions/src/publicPages/view/formatFigure';
import type {Figure, Freshness, PageView} from 'functions/src/publicPages/view/types';

import {renderAssetSection} from './assetSection';
import type {HtmlDocument} from './document';
import {renderHistorySection} from './historySection';
import {renderLandscape} from './landscape';
import {renderFigures, renderLogo, renderQuantity, renderSubscriptionForm, type Markup} from './parts';

const EMBED_TOTAL_COUNT = 2;

const FRESHNESS_LABELS: Record<Freshness, string> = {
  live: 'Live',
  standby: 'Resting overnight',
  stale: 'Out of date',
  manual: 'Read by hand',
  waiting: 'No readings yet',
};

/** "solar and wind energy", for a label in capitals. */
function describeTechnology({assetTypes}: PageView): string {
  const labels = assetTypes.filter(isGeneratorType).map(type => ASSET_TYPE_LABELS[type].toLowerCase());
  return labels.length > 0 ? `${new Intl.ListFormat('en-GB').format(labels)} energy` : 'Site energy';
}

function formatReadingTime({utcOffsets, lastReadingAt, generatedAt}: PageView): string | null {
  return lastReadingAt === null ? null : formatRecentTime(utcOffsets, lastReadingAt, generatedAt);
}

function describeMissingData(view: PageView): string | null {
  const {staleCount} = view.assets;
  if (view.freshness === 'stale') {
    return `No readings have arrived since ${formatReadingTime(view)}, so these figures are out of date.`;
  }
  return staleCount > 0
    ? `${formatCount(staleCount, 'piece of equipment isn’t', 'pieces of equipment aren’t')} reporting, so the figures may be incomplete.`
    : null;
}

function renderCapacityShare(powerKw: number, capacityKw: number): Markup {
  const sharePct = (powerKw / capacityKw) * 100;
  return html`<svg class="meter" aria-hidden="true">
      <rect width="100%" height="8" rx="4" />
      <rect width="${Math.min(100, sharePct).toFixed(1)}%" height="8" rx="4" />
    </svg>
    <p>${formatPercent(sharePct)} of the ${formatPower(capacityKw)} installed</p>`;
}

/** Splits the figures into the headline, those beside it, and the totals that are left. */
function arrangeFigures({live, totals}: PageView): {headline?: Figure; others: Figure[]; totals: Figure[]} {
  return live.length > 0
    ? {headline: live[0], others: live.slice(1), totals}
    : {headline: totals.at(0), others: [], totals: totals.slice(1)};
}

function renderSummary(view: PageView, footer: Markup | null): Markup {
  const {freshness, capacityKw, assetTypes} = view;
  const {headline, others} = arrangeFigures(view);
  const powerKw = view.live.find(({id}) => id === 'generation')?.value ?? null;
  const readingTime = formatReadingTime(view);
  return html`<div class="summary">
    ${renderLandscape(assetTypes, (powerKw ?? 0) > 0)}
    <div class="summary-text">
      <p class="badge state ${freshness}">
        <span class="if-connected">${FRESHNESS_LABELS[freshness]}</span
        ><span class="if-disconnected">Can’t refresh</span>
        ${readingTime && html`<span>· ${readingTime}</span>`}
      </p>
      ${
        headline
          ? html`<h2>${headline.label}</h2>
              <p class="headline">${renderQuantity(headline)}</p>`
          : html`<p>There’s nothing to show yet.</p>`
      }
      ${powerKw !== null && capacityKw !== null && renderCapacityShare(powerKw, capacityKw)}
      ${footer ?? renderFigures(others, 'live-figures')}
    </div>
  </div>`;
}

function buildPreview(view: PageView, url: string): HtmlDocument['preview'] {
  // Previews are cached for days, so they quote totals and not the current power.
  const totals = view.totals.filter(({id, value}) => id.endsWith('Total') && value !== null);
  const sentences = totals.map(
    figure => `${formatFigure(figure)} ${figure.id === 'co2Total' ? 'of CO₂ avoided' : 'generated'}.`,
  );
  return {url, description: [`See what ${view.siteName} is doing right now.`, ...sentences].join(' ')};
}

export function renderSitePage(view: PageView, pageUrl: string): HtmlDocument {
  const {siteName, assetTypes, utcOffsets, generatedAt} = view;
  const notice = describeMissingData(view);
  const tone = ASSET_TONES[assetTypes.find(isGeneratorType) ?? 'meter'];
  const body = html`<div class="page tone-${tone}">
    <header>
      <div>
        <p class="overline">${describeTechnology(view)}</p>
        <h1>${siteName}</h1>
      </div>
      <a class="outlined" href="#subscribe">Get weekly updates</a>
    </header>
    <main>
      <section id="now" data-refresh>
        ${notice && html`<p class="notice">${notice}</p>`} ${renderSummary(view, null)}
        ${renderFigures(arrangeFigures(view).totals, 'totals')}
      </section>
      ${renderAssetSection(view)} ${renderHistorySection(view)}
      <section id="subscribe" class="card">
        <div>
          <h2>Follow along by e-mail</h2>
          <p>One short update every Monday. Unsubscribe with one click.</p>
        </div>
        ${renderSubscriptionForm({pageUrl})}
      </section>
    </main>
    <footer>
      <details>
        <summary>Put this on your own website</summary>
        <code>${buildEmbedSnippet(pageUrl)}</code>
        <p>The same figures are available as <a href="${pageUrl}/data.json">JSON</a>.</p>
      </details>
      <p class="credit">
        ${renderLogo()} Monitored with Fieldwatt. Times are the site’s
        (${formatUtcOffset(getUtcOffsetMin(utcOffsets, generatedAt))}).
      </p>
    </footer>
  </div>`;
  return {title: `${siteName} · Live energy`, body, preview: buildPreview(view, pageUrl)};
}

/** The summary card alone, filling a frame on another website. */
export function renderEmbed(view: PageView, pageUrl: string): HtmlDocument {
  const footer = html`<h1><a href="${pageUrl}" target="_blank" rel="noopener">${view.siteName}</a></h1>
    ${renderFigures(arrangeFigures(view).totals.slice(0, EMBED_TOTAL_COUNT), 'live-figures')}`;
  const body = html`<main id="now" class="embed" data-refresh>${renderSummary(view, footer)}</main>`;
  return {title: view.siteName, body, preview: buildPreview(view, pageUrl)};
}
