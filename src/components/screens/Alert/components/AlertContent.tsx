import type {ReactElement} from 'react';

import type {Alert} from 'domain/alerts/alert';
import {describeAlert, describeAlertStart} from 'domain/alerts/wording';
import {getSeverityBadge, STATE_BADGES} from 'src/components/alerts/appearance';
import {Badge, Card, Notice, Row, Stack, StatGrid, StatTile, Text, Timeline} from 'src/components/common';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useDataTime} from 'src/hooks/useDataTime';
import {useIsManager} from 'src/hooks/useIsManager';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {useSite} from 'src/hooks/useSites';
import {describeSiteTime} from 'src/utils/freshness';
import {joinNumbersToUnits} from 'src/utils/lineBreaks';

import {findResponsibleComponent, listFindings} from '../diagnosis';
import {buildDurationStat, buildReadingStat, buildTimeline, getLostEnergyKwh} from '../viewModel';
import {EvidenceCard} from './EvidenceCard';
import {LossTile} from './LossTile';
import {OfflineSettingCard} from './OfflineSettingCard';
import {RelatedLinks} from './RelatedLinks';

/** An alert outlasts its asset and site, so what needs those is shown only while they exist. */
export function AlertContent({alert}: {alert: Alert}): ReactElement {
  const {member} = useOrganisation();
  const isManager = useIsManager();
  const phoneUtcOffsets = usePhoneUtcOffsets();
  const site = useSite(alert.siteId).data;
  const assetsSource = useSiteAssets(alert.siteId);
  const {now, asOf} = useDataTime(assetsSource);
  const siteAssets = assetsSource.data ?? [];
  const asset = siteAssets.find(({id}) => id === alert.assetId) ?? null;
  const scope = site && asset ? {alert, site, asset, siteAssets} : null;
  const utcOffsets = site?.utcOffsets ?? phoneUtcOffsets;
  const siteTimeNote = describeSiteTime(utcOffsets, phoneUtcOffsets, now);
  const lostEnergyKwh = asset && getLostEnergyKwh(alert, asset);
  const readingStat = buildReadingStat(alert);
  const isAssetDeleted = alert.assetId !== null && asset === null && assetsSource.isConnected;

  return (
    <>
      <Row gap="sm" wraps>
        <Badge {...getSeverityBadge(alert.severity)} />
        <Badge {...STATE_BADGES[alert.state]} />
      </Row>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {joinNumbersToUnits(describeAlert(alert))}
        </Text>
        <Text variant="bodySmall" color="secondary">
          {[describeAlertStart(alert, utcOffsets, now), ...(scope ? listFindings(scope, asOf) : [])].join(
            ' ',
          )}
        </Text>
      </Stack>
      {isAssetDeleted && <Notice tone="neutral" message="This asset has been deleted, with its readings." />}
      {scope && isManager && alert.kind === 'offline' && <OfflineSettingCard scope={scope} asOf={asOf} />}
      {scope && <EvidenceCard scope={scope} asOf={asOf} />}
      <StatGrid>
        {scope && lostEnergyKwh !== null && <LossTile scope={scope} energyKwh={lostEnergyKwh} />}
        {readingStat && <StatTile {...readingStat} />}
        <StatTile {...buildDurationStat(alert, now)} />
      </StatGrid>
      <Card>
        <Timeline events={buildTimeline(alert, member.userId, utcOffsets, now)} />
        {siteTimeNote !== null && (
          <Text variant="micro" color="tertiary" align="right">
            {siteTimeNote}
          </Text>
        )}
      </Card>
      {site && (
        <RelatedLinks
          alert={alert}
          asset={asset}
          responsibleComponent={scope && findResponsibleComponent(scope, asOf)}
        />
      )}
    </>
  );
}
