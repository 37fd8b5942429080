import {html} from 'hono/html';

import {ASSET_TONES} from 'domain/theme/colors';
import {formatFigure} from 'functions/src/publicPages/view/formatFigure';
import type {AssetView, PageView} from 'functions/src/publicPages/view/types';

import {ASSET_ICON_PATHS, ICON_SIZE} from './icons';
import {renderQuantity, type Markup} from './parts';

function renderAsset({name, type, freshness, activity, figures}: AssetView): Markup {
  const [mainFigure, ...otherFigures] = figures;
  return html`<li class="card tone-${ASSET_TONES[type]}">
    <svg class="icon" viewBox="0 0 ${ICON_SIZE} ${ICON_SIZE}" aria-hidden="true"><use href="#${type}" /></svg>
    <div>
      <h3>${name}</h3>
      <p class="state ${freshness}">${activity}</p>
    </div>
    <div class="values">
      ${mainFigure && html`<b>${renderQuantity(mainFigure)}</b>`}
      ${otherFigures.map(figure => html`<p>${formatFigure(figure)} ${figure.label}</p>`)}
      ${mainFigure && mainFigure.id !== 'power' && html`<p>${mainFigure.label}</p>`}
    </div>
  </li>`;
}

function renderPageLinks({pageNumber, pageCount}: PageView['assets']): Markup {
  return html`<nav class="steps" aria-label="Equipment pages">
    ${pageNumber > 1 && html`<a href="?assets=${pageNumber - 1}#assets">Previous</a>`}
    <span>Page ${pageNumber} of ${pageCount}</span>
    ${pageNumber < pageCount && html`<a href="?assets=${pageNumber + 1}#assets">Next</a>`}
  </nav>`;
}

export function renderAssetSection({assets, assetTypes}: PageView): Markup {
  return html`<section id="assets" data-refresh>
    ${
      assets.items.length > 0 &&
      html`<h2>Around the site</h2>
        <svg class="definitions" aria-hidden="true">
          <defs>${assetTypes.map(type => html`<path id="${type}" d="${ASSET_ICON_PATHS[type]}" />`)}</defs>
        </svg>
        <ul class="assets">
          ${assets.items.map(renderAsset)}
        </ul>
        ${assets.pageCount > 1 && renderPageLinks(assets)}`
    }
  </section>`;
}
