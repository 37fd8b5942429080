import {html} from 'hono/html';

import {calculateValueDomain, formatValueTick} from 'domain/charts/axes';
import {splitAtGaps, toLinePath} from 'domain/charts/geometry';
import {formatLocal} from 'domain/format/dates';
import type {UtcOffsets} from 'domain/time';
import {formatFigure} from 'functions/src/publicPages/view/formatFigure';
import type {HistorySeries, HistoryView, PeriodKind} from 'functions/src/publicPages/view/types';

import type {Markup} from './parts';

/** In CSS pixels. Horizontal positions are percentages, so that the chart fits any width and its text does not scale. */
const PLOT_HEIGHT = 220;
const AXIS_HEIGHT = 26;
const BAR_WIDTH_RATIO = 0.7;
const MIN_BAR_HEIGHT = 2;

const BUCKET_FORMATS: Record<
  PeriodKind,
  {heading: string; pattern: string; tickPattern: string; tickMatcher: RegExp}
> = {
  day: {heading: 'Time', pattern: 'HH:mm', tickPattern: 'HH:mm', tickMatcher: /^(00|06|12|18):00$/},
  month: {heading: 'Day', pattern: 'ddd D MMM', tickPattern: 'D', tickMatcher: /^(1|5|10|15|20|25|30)$/},
  year: {heading: 'Month', pattern: 'MMMM', tickPattern: 'MMM', tickMatcher: /./},
};

type Scale = (value: number) => number;

export function getPeriodHref(period: string): string {
  return `?period=${period}#history`;
}

function toPercent(bucketPosition: number, {buckets}: HistoryView): string {
  return `${((bucketPosition / buckets.length) * 100).toFixed(2)}%`;
}

function formatValueAt({values, unit}: HistorySeries, index: number): string {
  return formatFigure({value: values[index], unit});
}

function renderLine({id, values}: HistorySeries, getY: Scale): Markup {
  const runs = splitAtGaps(
    values.map((value, index) => (value === null ? null : {x: index, y: getY(value)})),
  );
  const areaPaths = runs.map(run => `${toLinePath(run)}V${PLOT_HEIGHT}H${run[0].x}Z`);
  // `h0` gives a run of one point a round cap, so that it is visible.
  const linePaths = runs.map(run => `${toLinePath(run)}h0`);
  return html`<svg
    data-series="${id}"
    height="${PLOT_HEIGHT}"
    viewBox="0 0 ${values.length} ${PLOT_HEIGHT}"
    preserveAspectRatio="none">
    ${
      id === 'generation' &&
      html`<linearGradient id="fade" x2="0" y2="1"
          ><stop stop-opacity=".4" /><stop offset="1" stop-opacity=".02"
        /></linearGradient>
        <path fill="url(#fade)" d="${areaPaths.join('')}" />`
    }
    <path class="line" d="${linePaths.join('')}" />
  </svg>`;
}

function renderBars(history: HistoryView, labels: string[], getY: Scale): Markup[] {
  const {buckets, series} = history;
  const width = BAR_WIDTH_RATIO / series.length;
  return buckets.map(({period}, index) => {
    const bars = series.map(({id, values}, seriesIndex) => {
      const value = values[index];
      const height = Math.max(MIN_BAR_HEIGHT, Math.round(PLOT_HEIGHT - getY(value ?? 0)));
      const x = toPercent(index + (1 - BAR_WIDTH_RATIO) / 2 + seriesIndex * width, history);
      return (
        value !== null &&
        html`<rect
          data-series="${id}"
          x="${x}"
          y="${PLOT_HEIGHT - height}"
          width="${toPercent(width, history)}"
          height="${height}"
          rx="3" />`
      );
    });
    const title = `${labels[index]}: ${series.map(item => formatValueAt(item, index)).join(' and ')}`;
    const content = html`<title>${title}</title>${bars}`;
    // The table below has the same links, for the keyboard and for screen readers.
    return period === null
      ? html`<g>${content}</g>`
      : html`<a href="${getPeriodHref(period)}" tabindex="-1">${content}</a>`;
  });
}

function renderTable({kind, buckets, series}: HistoryView, labels: string[]): Markup {
  const rows = buckets.map(({period}, index) => {
    const isListed =
      series.some(({values}) => values[index] !== null) && (kind !== 'day' || labels[index].endsWith(':00'));
    return (
      isListed &&
      html`<tr>
        <th scope="row">
          ${period === null ? labels[index] : html`<a href="${getPeriodHref(period)}">${labels[index]}</a>`}
        </th>
        ${series.map(item => html`<td>${formatValueAt(item, index)}</td>`)}
      </tr>`
    );
  });
  return html`<details>
    <summary>Show as a table</summary>
    <table>
      <tr>
        <th scope="col">${BUCKET_FORMATS[kind].heading}</th>
        ${series.map(({label}) => html`<th scope="col">${label}</th>`)}
      </tr>
      ${rows}
    </table>
  </details>`;
}

/** `history` has at least one series. */
export function renderChart(history: HistoryView, utcOffsets: UtcOffsets, periodName: string): Markup {
  const {kind, buckets, series} = history;
  const {pattern, tickPattern, tickMatcher} = BUCKET_FORMATS[kind];
  const labels = buckets.map(({start}) => formatLocal(utcOffsets, start, pattern));
  const knownValues = series.flatMap(({values}) => values.filter(value => value !== null));
  const [, maxValue] = calculateValueDomain([0, ...knownValues]);
  const getY: Scale = value => PLOT_HEIGHT * (1 - Math.max(0, value) / maxValue);

  const valueTicks = [0, maxValue / 2, maxValue].map(
    value =>
      html`<line x2="100%" y1="${getY(value)}" y2="${getY(value)}" />
        <text x="-8" y="${getY(value) + 4}" text-anchor="end"
          >${formatValueTick(value, [0, maxValue])}</text
        >`,
  );
  const timeTicks = buckets.map(({start}, index) => {
    const label = formatLocal(utcOffsets, start, tickPattern);
    const x = toPercent(kind === 'day' ? index : index + 0.5, history);
    return (
      tickMatcher.test(label) &&
      html`<text class="${kind}-tick" x="${x}" y="${PLOT_HEIGHT + AXIS_HEIGHT - 6}" text-anchor="middle"
        >${label}</text
      >`
    );
  });
  const description = `${series.map(({label}) => label).join(' and ')}, ${periodName}. The highest value is ${formatFigure({value: Math.max(...knownValues), unit: series[0].unit})}.`;

  return html`<ul class="legend">
      ${series.map(({id, label, unit}) => html`<li data-series="${id}">${label}, ${unit}</li>`)}
    </ul>
    <div class="chart">
      <svg width="100%" height="${PLOT_HEIGHT + AXIS_HEIGHT}" role="img" aria-label="${description}">
        ${valueTicks} ${timeTicks}
        ${kind === 'day' ? series.map(item => renderLine(item, getY)) : renderBars(history, labels, getY)}
      </svg>
    </div>
    ${renderTable(history, labels)}`;
}
