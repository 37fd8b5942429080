import type {ReactElement} from 'react';

import {PUBLIC_METRICS} from 'domain/publicPages/types';
import {Button, DataBoundary, Screen, SkeletonList, SkeletonSection} from 'src/components/common';
import {useIsOnline} from 'src/hooks/useIsOnline';
import {usePublicPage} from 'src/hooks/usePublicPage';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {PageSettings} from './components/PageSettings';

const SKELETON = (
  <>
    <SkeletonList rowCount={1} />
    <SkeletonSection rowCount={PUBLIC_METRICS.length} />
  </>
);

export function PublicPageSettingsScreen({
  navigation,
  route,
}: RootScreenProps<'PublicPageSettings'>): ReactElement {
  const {siteId} = route.params;
  const {data: site} = useSite(siteId);
  const source = usePublicPage(siteId);
  const isOnline = useIsOnline();
  const page = source.data;
  // A site without a page has the default settings, so only a deleted site is missing.
  const data = site && (page === undefined ? undefined : {site, page});
  return (
    <Screen
      title="Public page"
      subtitle={site?.name}
      footer={
        page?.enabled && (
          <Button
            label="Preview"
            icon="visibility"
            disabledReason={isOnline ? null : 'Needs a connection'}
            onPress={() => navigation.navigate('PublicPagePreview', {slug: page.slug})}
          />
        )
      }>
      <DataBoundary
        source={{...source, data}}
        skeleton={SKELETON}
        missing={{message: 'This site has been deleted.'}}>
        {loaded => <PageSettings {...loaded} />}
      </DataBoundary>
    </Screen>
  );
}
