import type {ReactElement} from 'react';

import {useClockTime} from 'dev/preview/useClockTime';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';

import {ActionRow} from '../controls';
import type {PanelSection, SectionProps} from '../section';

const DURATIONS_MS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+16 min': 16 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+6 h': 6 * HOUR_MS,
  '+1 day': DAY_MS,
};

function ClockControls({phone, control}: SectionProps): ReactElement {
  const time = useClockTime(phone.device.clock);
  return (
    <>
      <strong>{new Date(time).toLocaleString('en-GB', {dateStyle: 'medium', timeStyle: 'medium'})}</strong>
      <ActionRow
        actions={Object.entries(DURATIONS_MS).map(([label, durationMs]) => ({
          label,
          run: () => control.advanceClock(durationMs),
        }))}
      />
      <p>
        App and server share this clock. Advancing it sends the readings in between and runs the scheduled
        jobs.
      </p>
    </>
  );
}

export const section: PanelSection = {title: 'Clock', icon: 'schedule', Content: ClockControls};
