import {useCallback, useState, type ReactElement} from 'react';

import type {PushBehaviour} from 'dev/control/pushState';

import {Toggle} from '../controls';
import type {PanelSection, SectionProps} from '../section';
import {usePolledValue} from '../usePolledValue';

const SLOW_DELAY_MS = 10_000;

function PushServiceControls({control}: SectionProps): ReactElement {
  const getBehaviour = useCallback(async () => (await control.getPushState()).behaviour, [control]);
  const storedBehaviour = usePolledValue(getBehaviour, {isRefusing: false, delayMs: 0});
  const [changes, setChanges] = useState<Partial<PushBehaviour>>({});
  const {delayMs, isRefusing} = {...storedBehaviour, ...changes};
  const changeBehaviour = async (change: Partial<PushBehaviour>): Promise<void> => {
    await control.sendRequest('PATCH', 'push', change);
    setChanges(earlierChanges => ({...earlierChanges, ...change}));
  };
  return (
    <>
      <Toggle
        label="Push service is slow (10 s)"
        isOn={delayMs > 0}
        onChange={isOn => changeBehaviour({delayMs: isOn ? SLOW_DELAY_MS : 0})}
      />
      <Toggle
        label="Push service refuses"
        isOn={isRefusing}
        onChange={isOn => changeBehaviour({isRefusing: isOn})}
      />
    </>
  );
}

export const section: PanelSection = {title: 'Push', icon: 'send', Content: PushServiceControls};
