import type {Site} from 'domain/sites/types';
import type {Option} from 'src/components/common';

import {getSiteAppearance} from './siteAppearance';

export function listSiteOptions(sites: readonly Site[]): Option<string>[] {
  return sites
    .map(({id, name, summary}) => ({value: id, label: name, ...getSiteAppearance(summary)}))
    .sort((first, second) => first.label.localeCompare(second.label));
}
