import {useState, type ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import type {Site} from 'domain/sites/types';
import {AlertInbox} from 'src/components/alerts/AlertInbox';
import {NotificationPrompt} from 'src/components/alerts/NotificationPrompt';
import {IconButton, OptionSheet, Screen, type Option} from 'src/components/common';
import {listSiteOptions} from 'src/components/monitoring/siteOptions';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSites} from 'src/hooks/useSites';

function listFilterOptions(sites: readonly Site[]): Option<string | null>[] {
  const siteOptions = listSiteOptions(sites).map((option): Option<string> => {
    const openAlertCount = sites.find(({id}) => id === option.value)?.summary.openAlertCount ?? 0;
    return {
      ...option,
      description: openAlertCount > 0 ? formatCount(openAlertCount, 'open alert') : 'No open alerts',
    };
  });
  return [{value: null, label: 'All sites', icon: 'space-dashboard'}, ...siteOptions];
}

export function AlertsScreen(): ReactElement {
  const {member} = useOrganisation();
  const sites = useSites().data ?? [];
  const [siteId, setSiteId] = useState<string | null>(null);
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const site = sites.find(({id}) => id === siteId);
  const actions = site ? (
    <IconButton
      icon="filter-list-off"
      label="Show all sites"
      color="accent"
      onPress={() => setSiteId(null)}
    />
  ) : (
    sites.length > 1 && (
      <IconButton icon="filter-list" label="Filter by site" onPress={() => setIsChoosingSite(true)} />
    )
  );

  return (
    <Screen
      isRoot
      isScrollable={false}
      title="Alerts"
      subtitle={site ? `Only ${site.name}` : member.organisationName}
      actions={actions}>
      <NotificationPrompt />
      <AlertInbox siteId={site?.id ?? null} />
      <OptionSheet
        isVisible={isChoosingSite}
        title="Site"
        options={listFilterOptions(sites)}
        value={null}
        onSelect={setSiteId}
        onClose={() => setIsChoosingSite(false)}
      />
    </Screen>
  );
}
