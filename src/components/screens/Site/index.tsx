import type {ReactElement} from 'react';

import {
  Button,
  DataBoundary,
  IconButton,
  Row,
  Screen,
  SkeletonCard,
  SkeletonList,
  StatusLine,
} from 'src/components/common';
import {HistorySection} from 'src/components/history/HistorySection';
import {ConnectSourceCard} from 'src/components/monitoring/ConnectSourceCard';
import {StartVisitButton} from 'src/components/visits/StartVisitButton';
import {useDataTime} from 'src/hooks/useDataTime';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {useIsManager} from 'src/hooks/useIsManager';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {AlertsSection} from './components/AlertsSection';
import {AssetsSection} from './components/AssetsSection';
import {EnergyFlowCard} from './components/EnergyFlowCard';
import {EnergySection} from './components/EnergySection';
import {LocationSection} from './components/LocationSection';
import {ManageSection} from './components/ManageSection';
import {NotebooksCard} from './components/NotebooksCard';
import {VisitsSection} from './components/VisitsSection';
import {buildFreshness} from './viewModel';

const SKELETON = (
  <>
    <SkeletonCard height={230} />
    <SkeletonList rowCount={3} />
  </>
);

export function SiteScreen({navigation, route}: RootScreenProps<'Site'>): ReactElement {
  const {siteId} = route.params;
  const source = useSite(siteId);
  const time = useDataTime(source);
  const canEdit = useIsManager() && Boolean(source.data);
  const canVisit = useHasFieldRole() && Boolean(source.data);
  const needsAssets = canEdit && source.data?.summary.assetCount === 0;
  const freshness = source.data && buildFreshness(source.data, time);

  return (
    <Screen
      title={source.data?.name ?? 'Site'}
      subtitle={freshness && <StatusLine status={freshness.status} label={freshness.label} />}
      actions={
        canEdit && (
          <IconButton
            icon="edit"
            label="Edit site"
            onPress={() => navigation.navigate('SiteEdit', {siteId})}
          />
        )
      }
      footer={
        canVisit && (
          <Row wraps>
            {canEdit && (
              <Button
                label="Add asset"
                icon="add"
                variant={needsAssets ? 'primary' : 'secondary'}
                isFlexible
                onPress={() => navigation.navigate('AssetEdit', {siteId})}
              />
            )}
            <StartVisitButton siteId={siteId} variant={needsAssets ? 'secondary' : 'primary'} />
          </Row>
        )
      }>
      <DataBoundary source={source} skeleton={SKELETON} missing={{message: 'This site has been deleted.'}}>
        {site => {
          const hasReadings = site.summary.lastSeenAt !== null;
          return (
            <>
              {hasReadings && <EnergyFlowCard site={site} isLive={Boolean(freshness?.isLive)} />}
              {!hasReadings && site.summary.offlineAssetCount > 0 && <ConnectSourceCard siteId={siteId} />}
              {site.summary.openAlertCount > 0 && <AlertsSection site={site} />}
              <AssetsSection site={site} />
              {hasReadings && <EnergySection site={site} now={time.now} />}
              <LocationSection site={site} />
              {canVisit && site.summary.assetCount > 0 && <NotebooksCard siteId={siteId} />}
              <VisitsSection siteId={siteId} />
              {canEdit && <ManageSection siteId={siteId} />}
              {site.summary.assetCount > 0 && <HistorySection siteId={siteId} />}
            </>
          );
        }}
      </DataBoundary>
    </Screen>
  );
}
