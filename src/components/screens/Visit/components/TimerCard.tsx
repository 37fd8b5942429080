import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatDuration, formatTime} from 'domain/format/dates';
import {MINUTE_MS, SECOND_MS} from 'domain/time';
import {getMaxExtensionMs} from 'domain/visits/tracking';
import type {Visit} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';
import {Badge, Button, Card, ProgressBar, Row, Stack, Text} from 'src/components/common';
import {formatTimer, getElapsedMs} from 'src/components/visits/visitLabels';
import {VisitMap} from 'src/components/visits/VisitMap';
import {useNow} from 'src/hooks/useNow';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {useTrackerState, useVisitTracker} from 'src/hooks/useVisitTracker';
import {SPACING} from 'src/theme';
import {describeSiteTime} from 'src/utils/freshness';

import {getCheckInBadge, getPlannedProgress} from '../activeViewModel';

const EXTENSION_MS = 30 * MINUTE_MS;

export function TimerCard({visit}: {visit: Visit}): ReactElement {
  const tracker = useVisitTracker();
  const route = useTrackerState(state => state.routes[visit.id]);
  const currentFix = useTrackerState(state => state.currentFix);
  const now = useNow(SECOND_MS);
  const utcOffsets = getVisitUtcOffsets(visit);
  const isSiteTime = describeSiteTime(utcOffsets, usePhoneUtcOffsets(), now) !== null;
  const elapsedMs = getElapsedMs(visit, now);
  const isLate = now >= visit.plannedEndAt;
  return (
    <Card padding="none">
      {visit.isTracked && <VisitMap geofence={visit.geofence} route={route} currentPosition={currentFix} />}
      <Row gap="sm" wraps style={visit.isTracked ? styles.mapBadges : styles.badges}>
        <Badge {...getCheckInBadge(visit)} />
        {!visit.isTracked && <Badge label="No route" icon="location-off" />}
      </Row>
      <Stack style={styles.content}>
        <Row justify="space-between" wraps>
          <Stack gap="none">
            <Text
              role="timer"
              aria-label={`${formatDuration(elapsedMs)} on site`}
              variant="displaySmall"
              style={styles.timer}>
              {formatTimer(elapsedMs)}
            </Text>
            <Text variant="caption" color={isLate ? 'warning' : 'secondary'}>
              {`Planned end ${formatTime(utcOffsets, visit.plannedEndAt)}${isSiteTime ? ' site time' : ''}`}
            </Text>
          </Stack>
          {getMaxExtensionMs(visit) > 0 && (
            <Button
              label={`+ ${formatDuration(EXTENSION_MS)}`}
              accessibilityLabel={`Add ${formatDuration(EXTENSION_MS)}`}
              variant="secondary"
              isCompact
              onPress={() => tracker.extendPlannedEnd(EXTENSION_MS)}
            />
          )}
        </Row>
        <ProgressBar
          label="Planned time used"
          progress={getPlannedProgress(visit, now)}
          tone={isLate ? 'warning' : 'accent'}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  mapBadges: {position: 'absolute', top: SPACING.md, left: SPACING.md},
  badges: {paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg},
  content: {padding: SPACING.lg, paddingTop: SPACING.md},
  timer: {fontVariant: ['tabular-nums']},
});
