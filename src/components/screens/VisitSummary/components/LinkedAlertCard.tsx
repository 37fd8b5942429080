import type {ReactElement} from 'react';

import {describeAlert} from 'domain/alerts/wording';
import {Card, Notice, SwitchRow} from 'src/components/common';
import {useAlert} from 'src/hooks/useAlerts';

interface LinkedAlertCardProps {
  alertId: string;
  shouldResolve: boolean;
  onChange(shouldResolve: boolean): void;
}

export function LinkedAlertCard({alertId, shouldResolve, onChange}: LinkedAlertCardProps): ReactElement {
  const alert = useAlert(alertId).data;
  // A repair often clears the alert while the summary is being written; the note is then still added.
  if (alert?.isResolved && !shouldResolve) {
    return <Notice tone="ok" message="The alert that you came for has been resolved." />;
  }
  return (
    <Card padding="rows">
      <SwitchRow
        icon="notifications"
        tone="warning"
        label="Resolve the alert"
        description={`${alert ? `${describeAlert(alert)}. ` : ''}Your summary becomes its note.`}
        value={shouldResolve}
        onChange={onChange}
      />
    </Card>
  );
}
