import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatDuration, formatTime} from 'domain/format/dates';
import type {EpochMs, UtcOffsets} from 'domain/time';
import {OVERDUE_DELAY_MS} from 'domain/visits/limits';
import {ChipGroup, FieldFrame, PickerInput, Stack} from 'src/components/common';
import {useDevice} from 'src/device';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {SPACING} from 'src/theme';
import {describeSiteTime} from 'src/utils/freshness';

import {DURATION_OPTIONS, formatPlannedEnd, resolvePlannedEnd, type PlannedEnd} from '../viewModel';

const HINT = `Managers are alerted if you overrun by ${formatDuration(OVERDUE_DELAY_MS)}.`;

interface PlannedEndFieldProps {
  utcOffsets: UtcOffsets;
  now: EpochMs;
  value: PlannedEnd;
  onChange(value: PlannedEnd): void;
}

export function PlannedEndField({utcOffsets, now, value, onChange}: PlannedEndFieldProps): ReactElement {
  const {DateTimePicker} = useDevice().views;
  const [isPicking, setIsPicking] = useState(false);
  const siteTimeNote = describeSiteTime(utcOffsets, usePhoneUtcOffsets(), now);
  const time = resolvePlannedEnd(value, utcOffsets, now);
  return (
    <FieldFrame label="Planned end" hint={siteTimeNote ? `${siteTimeNote}. ${HINT}` : HINT}>
      <Stack style={styles.controls}>
        <PickerInput
          label="Planned end"
          text={formatPlannedEnd(utcOffsets, time, now)}
          icon="schedule"
          onPress={() => setIsPicking(true)}
        />
        <ChipGroup options={DURATION_OPTIONS} value={value} onChange={onChange} />
      </Stack>
      {isPicking && (
        <DateTimePicker
          mode="time"
          value={formatTime(utcOffsets, time)}
          onCancel={() => setIsPicking(false)}
          onConfirm={timeOfDay => {
            setIsPicking(false);
            onChange(timeOfDay);
          }}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({controls: {paddingBottom: SPACING.xs}});
