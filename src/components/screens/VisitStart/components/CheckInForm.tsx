import {useMemo, useState, type ReactElement} from 'react';

import type {Site} from 'domain/sites/types';
import {SECOND_MS} from 'domain/time';
import {getGeofence} from 'domain/visits/geofence';
import type {CheckInMethod} from 'domain/visits/types';
import {Button, Card, FieldFrame, Notice, Screen, SegmentedControl, SwitchRow} from 'src/components/common';
import {AnsweredAlertCard} from 'src/components/visits/AnsweredAlertCard';
import {useIsOnline} from 'src/hooks/useIsOnline';
import {useNow} from 'src/hooks/useNow';
import {usePermission} from 'src/hooks/usePermission';

import {useCheckIn} from '../useCheckIn';
import {useRecentFix} from '../useRecentFix';
import {DEFAULT_PLANNED_END, describePosition, METHOD_HINTS, METHOD_OPTIONS} from '../viewModel';
import {PlannedEndField} from './PlannedEndField';
import {PositionCard} from './PositionCard';
import {ScanButton} from './ScanButton';

export function CheckInForm({site, alertId}: {site: Site; alertId: string | null}): ReactElement {
  const now = useNow(5 * SECOND_MS);
  const isOnline = useIsOnline();
  const location = usePermission('location');
  const hasLocation = location.status === 'granted';
  const fix = useRecentFix(hasLocation);
  const geofence = useMemo(() => getGeofence(site), [site]);
  const [chosenMethod, setChosenMethod] = useState<CheckInMethod>('qr');
  const [plannedEnd, setPlannedEnd] = useState(DEFAULT_PLANNED_END);
  const [isRouteChosen, setIsRouteChosen] = useState(true);
  const checkInMethod = hasLocation ? chosenMethod : 'none';
  const isTracked = hasLocation && (checkInMethod !== 'none' || isRouteChosen);
  const checkIn = useCheckIn(site, alertId);
  const submit = (): void => checkIn({checkInMethod, plannedEnd, isTracked, fix});

  function renderActions(): ReactElement {
    if (location.status === 'undetermined') {
      return (
        <>
          <Button label="Allow location" icon="my-location" onPress={location.request} />
          <Button label="Start without location" variant="text" isCompact onPress={submit} />
        </>
      );
    }
    if (checkInMethod === 'qr') {
      return <ScanButton site={site} onMatch={submit} />;
    }
    return checkInMethod === 'proximity' ? (
      <Button
        label="Check in"
        icon="login"
        disabledReason={describePosition(geofence, fix).refusal}
        onPress={submit}
      />
    ) : (
      <Button label="Start unverified visit" onPress={submit} />
    );
  }

  return (
    <Screen title="Start visit" subtitle={site.name} footer={location.status && renderActions()}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message="You’re offline. The whole visit works without signal."
        />
      )}
      {alertId !== null && <AnsweredAlertCard alertId={alertId} />}
      <PositionCard permissionStatus={location.status} geofence={geofence} fix={fix} />
      {hasLocation && (
        <FieldFrame label="Check-in method" hint={METHOD_HINTS[checkInMethod]}>
          <SegmentedControl
            label="Check-in method"
            options={METHOD_OPTIONS}
            value={checkInMethod}
            onChange={setChosenMethod}
          />
        </FieldFrame>
      )}
      {hasLocation && checkInMethod === 'none' && (
        <Card padding="rows">
          <SwitchRow
            label="Record my route"
            description="Also checks you out when you leave"
            value={isRouteChosen}
            onChange={setIsRouteChosen}
          />
        </Card>
      )}
      <PlannedEndField utcOffsets={site.utcOffsets} now={now} value={plannedEnd} onChange={setPlannedEnd} />
    </Screen>
  );
}
