import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {MINUTE_MS} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';
import {Badge, Row, Stack, StatGrid, StatTile, Text} from 'src/components/common';
import {AnsweredAlertCard} from 'src/components/visits/AnsweredAlertCard';
import {getStateBadge, getVerificationBadge} from 'src/components/visits/visitLabels';
import {useNow} from 'src/hooks/useNow';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {describeSiteTime} from 'src/utils/freshness';

import {buildStats, describeCheckInTime} from '../detailViewModel';

export function OverviewSection({visit}: {visit: Visit}): ReactElement {
  const {alertId} = visit;
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const siteTimeNote = describeSiteTime(getVisitUtcOffsets(visit), usePhoneUtcOffsets(), now);
  return (
    <>
      <Row gap="sm" wraps>
        <Badge {...getStateBadge(visit)} />
        <Badge {...getVerificationBadge(visit)} />
      </Row>
      <Stack gap="none">
        <Text variant="title">{visit.userName}</Text>
        <Text color="secondary">
          {[describeCheckInTime(visit), siteTimeNote].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <StatGrid>
        {buildStats(visit, now).map(stat => (
          <StatTile key={stat.label} {...stat} />
        ))}
      </StatGrid>
      {alertId !== null && (
        <AnsweredAlertCard alertId={alertId} onPress={() => navigation.navigate('Alert', {alertId})} />
      )}
    </>
  );
}
