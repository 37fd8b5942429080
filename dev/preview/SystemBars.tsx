import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';
import {useStore} from 'zustand';

import type {FakeDevice} from 'dev/fakes';

import {useClockTime} from './useClockTime';

/** Draws the status bar and the home indicator over the app, in the areas that phone.css reserves. */
export function SystemBars({device}: {device: FakeDevice}): ReactElement {
  const time = useClockTime(device.clock);
  const {isOnline} = useStore(device.connectivity.state);
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span data-text={new Date(time).toLocaleTimeString('en-GB', {timeStyle: 'short'})} />
        <span
          className="icon"
          data-text={isOnline ? 'signal_cellular_alt wifi battery_full' : 'flight battery_full'}
        />
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
