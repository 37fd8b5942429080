import {useState, type ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useSite, useSites} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {SiteForm} from './components/SiteForm';
import {createSiteValues, toSiteValues} from './viewModel';

export function SiteEditScreen({route}: RootScreenProps<'SiteEdit'>): ReactElement {
  const siteId = route.params?.siteId;
  return siteId === undefined ? <NewSite /> : <StoredSite siteId={siteId} />;
}

function NewSite(): ReactElement {
  const sites = useSites();
  const [values] = useState(() => createSiteValues(sites.data ?? []));
  return <SiteForm site={null} values={values} />;
}

function StoredSite({siteId}: {siteId: string}): ReactElement {
  return (
    <FormLoader title="Edit site" source={useSite(siteId)}>
      {site => <SiteForm site={site} values={toSiteValues(site)} />}
    </FormLoader>
  );
}
