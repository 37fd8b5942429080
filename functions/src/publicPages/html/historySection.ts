import {html} from 'hono/html';

import {formatIsoDate} from 'domain/format/dates';
import {describeCoverage} from 'functions/src/publicPages/view/formatFigure';
import type {HistoryView, PageView, PeriodKind} from 'functions/src/publicPages/view/types';

import {getPeriodHref, renderChart} from './chart';
import {renderFigures, type Markup} from './parts';

const PERIOD_FORMATS: Record<PeriodKind, {tab: string; pattern: string}> = {
  day: {tab: 'Day', pattern: 'ddd D MMM YYYY'},
  month: {tab: 'Month', pattern: 'MMMM YYYY'},
  year: {tab: 'Year', pattern: 'YYYY'},
};

function renderStep(period: string | null, label: string, arrowPath: string): Markup {
  const arrow = html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${arrowPath}" /></svg>`;
  return period === null
    ? html`<span class="step">${arrow}</span>`
    : html`<a class="step" href="${getPeriodHref(period)}" rel="nofollow" aria-label="${label}">${arrow}</a>`;
}

function renderHistory(history: HistoryView, {utcOffsets}: PageView): Markup {
  const {kind, period, tabs, series, figures, coverageRatio} = history;
  const periodName = formatIsoDate(period, PERIOD_FORMATS[kind].pattern);
  const coverageNote = describeCoverage(coverageRatio, kind);
  return html`<h2>History</h2>
    <div class="card">
      <nav class="periods" aria-label="Period">
        <div class="tabs">
          ${tabs.map(tab => html`<a href="${getPeriodHref(tab.period)}" aria-current="${String(tab.kind === kind)}">${PERIOD_FORMATS[tab.kind].tab}</a>`)}
        </div>
        <div class="steps">
          ${renderStep(history.previousPeriod, `Previous ${kind}`, 'm14 6-6 6 6 6')}
          <h3>${periodName}</h3>
          ${renderStep(history.nextPeriod, `Next ${kind}`, 'm10 6 6 6-6 6')}
        </div>
      </nav>
      ${renderFigures(figures, 'period-figures')}
      ${series.length > 0 ? renderChart(history, utcOffsets, periodName) : html`<p class="empty">There’s no chart for this ${kind} yet.</p>`}
      ${coverageNote && html`<p class="note">${coverageNote}</p>`}
    </div>`;
}

export function renderHistorySection(view: PageView): Markup {
  return html`<section id="history" data-refresh>
    ${view.history && renderHistory(view.history, view)}
  </section>`;
}
