import type {ReactElement} from 'react';

import {describeAlert} from 'domain/alerts/wording';
import {getAlertAppearance} from 'src/components/alerts/appearance';
import {Card, ListRow} from 'src/components/common';
import {useAlert} from 'src/hooks/useAlerts';

interface AnsweredAlertCardProps {
  alertId: string;
  onPress?(): void;
}

export function AnsweredAlertCard({alertId, onPress}: AnsweredAlertCardProps): ReactElement | null {
  const alert = useAlert(alertId).data;
  return alert ? (
    <Card padding="rows">
      <ListRow
        {...getAlertAppearance(alert)}
        title={describeAlert(alert)}
        subtitle={['The alert behind this visit', alert.assetName].filter(Boolean).join(' · ')}
        onPress={onPress}
      />
    </Card>
  ) : null;
}
