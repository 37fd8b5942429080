import {useState, type ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import type {Site} from 'domain/sites/types';
import {AlertInbox} from 'src/components/alerts/AlertInbox';
import {NotificationPrompt} from 'src/components/alerts/NotificationPrompt';
import {IconButton, OptionSheet, Screen, type Option} from 'src/components/common';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSites} from 'src/hooks/useSites';

function listSiteOptions(sites: readonly Site[]): Option<string | null>[] {
  const siteOptions = [...sites]
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({id, name, summary: {openAlertCount}}) => ({
      value: id,
      label: name,
      description: openAlertCount > 0 ? formatCount(openAlertCount, 'open alert') : undefined,
    }));
  return [{value: null, label: 'All sites'}, ...siteOptions];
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
        options={listSiteOptions(sites)}
        value={null}
        onSelect={setSiteId}
        onClose={() => setIsChoosingSite(false)}
      />
    </Screen>
  );
}
