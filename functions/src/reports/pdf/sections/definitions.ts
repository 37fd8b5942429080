import type {EnergyProfile} from 'domain/reports/types';

import type {PageFlow} from '../pageFlow';
import {CONTENT_WIDTH, PAGE, TEXT} from '../style';
import {drawText, measureHeight} from '../text';

const COLUMN_GAP = 24;
const TERM_HEIGHT = 13;
const ENTRY_GAP = 8;

type Definitions = Record<string, string>;

const COMMON_DEFINITIONS: Definitions = {
  Energy:
    'From an asset’s counter where it has one, and otherwise from its power readings. Days are the site’s local days, so a day with a clock change has 23 or 25 hours.',
  'Data coverage':
    'The share of the period whose energy is known, weighted by capacity. Gaps are left out of every total, and are not filled with estimates.',
  'Previous period':
    'The months or days of the same number just before. The change is given only when both periods have at least 90% coverage.',
  'Revenue, savings and cost':
    'Export at the export price, generation used on site at the import price, and import at the import price. Standing charges and taxes are not included.',
  'Response times':
    'From the opening of an alert to its acknowledgement, to the check-in of the first visit for it or its asset, and to its resolution.',
  'Verified visit':
    'The server confirmed the site’s QR code, or the phone’s position at the site, at check-in.',
};

const GENERATION_DEFINITIONS: Definitions = {
  'Expected output':
    'From the supplier’s figure, measured weather or similar assets on the site. It starts from the nameplate, and adapts to an asset’s recent healthy days. It is not a budget.',
  Availability:
    'Hours with output, over those plus the hours without output although it was expected. Missing data is neither, but a generator that is silent while its peers produce is unavailable, unless its counter rose.',
  'Lost energy':
    'Expected minus actual energy on each day that fell short. A better day does not offset it, so it can exceed the shortfall of the whole period.',
  'Yield and capacity factor':
    'Energy per kW of capacity, and energy over what that capacity would give all period long. Both are too low where coverage is.',
  'Performance ratio':
    'Solar energy over capacity times the measured sunlight, while both are known. It is not corrected for temperature.',
  'CO₂ avoided': 'Generated energy times the emission factor entered for the site.',
};

const EQUIPMENT_DEFINITIONS: Definitions = {
  'Round trip and full cycles':
    'Discharged over charged energy, and over the battery’s capacity. A change in the state of charge distorts a short period.',
  COP: 'A heat pump’s heat over its electricity, while both are measured.',
};

export function addDefinitions(flow: PageFlow, profile: EnergyProfile): void {
  const {pdf} = flow;
  const entries = Object.entries({
    ...COMMON_DEFINITIONS,
    ...(profile === 'generation' && GENERATION_DEFINITIONS),
    ...EQUIPMENT_DEFINITIONS,
  });
  const width = (CONTENT_WIDTH - COLUMN_GAP) / 2;
  const style = {...TEXT.body, size: 7.6};
  const half = Math.ceil(entries.length / 2);
  const columns = [entries.slice(0, half), entries.slice(half)];
  const height = Math.max(
    ...columns.map(column =>
      column.reduce(
        (sum, [, text]) => sum + TERM_HEIGHT + measureHeight(pdf, text, style, {width}) + ENTRY_GAP,
        0,
      ),
    ),
  );
  flow.addSection(
    'Definitions',
    'These are Fieldwatt’s own definitions, the same as in the app. The report claims conformance to no standard.',
    height + 12,
  );
  const top = flow.reserveBlock(height);
  columns.forEach((column, index) => {
    const x = PAGE.margin + index * (width + COLUMN_GAP);
    let y = top;
    for (const [term, text] of column) {
      drawText(pdf, term, {...TEXT.cell, weight: 'semibold'}, {x, y, width});
      y += TERM_HEIGHT + drawText(pdf, text, style, {x, y: y + TERM_HEIGHT, width}) + ENTRY_GAP;
    }
  });
}
