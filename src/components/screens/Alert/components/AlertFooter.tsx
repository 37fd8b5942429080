import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Alert} from 'domain/alerts/alert';
import {Button, Row, showToast} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';

/** The main button is the next step: to acknowledge, and then to go to the site. */
export function AlertFooter({alert, onResolve}: {alert: Alert; onResolve: () => void}): ReactElement {
  const navigation = useNavigation();
  const acknowledgeCommand = useCommand('acknowledgeAlert');
  const offlineReason = useOfflineReason();
  const {id: alertId, siteId, visitId} = alert;

  function renderNextStep(): ReactElement {
    // Acknowledging needs the server, whereas a visit starts without a signal.
    if (alert.state === 'open' && offlineReason === null) {
      return (
        <Button
          label="Acknowledge"
          isFlexible
          isBusy={acknowledgeCommand.isPending}
          onPress={() =>
            acknowledgeCommand.mutate({alertId}, {onError: ({message}) => showToast(message, 'error')})
          }
        />
      );
    }
    return visitId === null ? (
      <Button
        label="Start visit"
        icon="engineering"
        isFlexible
        onPress={() => navigation.navigate('VisitStart', {siteId, alertId})}
      />
    ) : (
      <Button label="Open visit" isFlexible onPress={() => navigation.navigate('Visit', {visitId})} />
    );
  }

  return (
    <Row wraps align="flex-start">
      <Button
        label={alert.isResolved ? 'Add a note' : 'Resolve'}
        icon={alert.isResolved ? 'notes' : 'task-alt'}
        variant="secondary"
        isFlexible
        disabledReason={offlineReason}
        onPress={onResolve}
      />
      {!alert.isResolved && renderNextStep()}
    </Row>
  );
}
