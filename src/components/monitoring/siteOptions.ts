import type {Site} from 'domain/sites/types';
import type {Option} from 'src/components/common';

export function listSiteOptions(sites: readonly Site[]): Option<string>[] {
  return sites
    .map(({id, name}) => ({value: id, label: name, icon: 'place' as const}))
    .sort((first, second) => first.label.localeCompare(second.label));
}
