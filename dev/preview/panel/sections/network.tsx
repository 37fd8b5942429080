import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {ActionRow, Toggle} from '../controls';
import type {PanelSection, SectionProps} from '../section';

function NetworkControls({phone, restartApp}: SectionProps): ReactElement {
  const {connectivity} = phone.device;
  const {isOnline} = useStore(connectivity.state);
  const [isAuthDown, setIsAuthDown] = useState(false);
  return (
    <>
      <Toggle label="Airplane mode" isOn={!isOnline} onChange={isOn => connectivity.setOnline(!isOn)} />
      <Toggle
        label="Sign-in service unreachable"
        isOn={isAuthDown}
        onChange={isOn => {
          setIsAuthDown(isOn);
          phone.setAuthReachable(!isOn);
        }}
      />
      <ActionRow actions={[{label: 'Restart the app', run: restartApp}]} />
    </>
  );
}

export const section: PanelSection = {title: 'Network', icon: 'wifi', Content: NetworkControls};
