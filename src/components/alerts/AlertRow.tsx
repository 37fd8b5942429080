import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Alert} from 'domain/alerts/alert';
import {describeAlert, describeAlertSubject} from 'domain/alerts/wording';
import {MINUTE_MS, type UtcOffsets} from 'domain/time';
import {Badge, Card, IconContainer, Row, Stack, Text} from 'src/components/common';
import {useNow} from 'src/hooks/useNow';
import {formatAge} from 'src/utils/freshness';

import {getAlertAppearance, getSeverityBadge, STATE_BADGES} from './appearance';

interface AlertRowProps {
  alert: Alert;
  /** Of the alert's site. */
  utcOffsets: UtcOffsets;
  /** What the screen has named already, and the row leaves out. */
  scope?: 'organisation' | 'site' | 'asset';
}

/** A card that opens the alert. */
export function AlertRow({alert, utcOffsets, scope = 'organisation'}: AlertRowProps): ReactElement {
  const navigation = useNavigation();
  const headline = describeAlert(alert);
  const subject = {organisation: describeAlertSubject(alert), site: alert.assetName, asset: null}[scope];
  const age = formatAge(utcOffsets, alert.resolvedAt ?? alert.openedAt, useNow(MINUTE_MS));
  const severityBadge = getSeverityBadge(alert.severity);
  const stateBadge = STATE_BADGES[alert.state];
  return (
    <Card
      accessibilityLabel={[headline, subject, severityBadge.label, stateBadge.label, age]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Alert', {alertId: alert.id})}>
      <Row align="flex-start">
        <IconContainer {...getAlertAppearance(alert)} size={44} />
        <Stack gap="sm" isFlexible>
          <Stack gap="none">
            <Text weight="semibold">{headline}</Text>
            {subject !== null && (
              <Text variant="caption" color="secondary" numberOfLines={2}>
                {subject}
              </Text>
            )}
          </Stack>
          <Row gap="sm" wraps>
            <Badge {...severityBadge} />
            {alert.state !== 'open' && <Badge {...stateBadge} />}
            <Text variant="caption" color="tertiary">
              {age}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
