import {useCallback, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import type {PushBehaviour, PushState} from 'dev/control/pushState';

import {ActionRow, Toggle} from '../controls';
import type {PanelSection, SectionProps} from '../section';
import {usePolledValue} from '../usePolledValue';

const MAX_LISTED_PUSH_COUNT = 30;
const SLOW_DELAY_MS = 10_000;

function NotificationTray({phone}: SectionProps): ReactElement {
  const {notifications} = phone.device;
  const {displayed} = useStore(notifications.state);
  const actions = [...displayed]
    .reverse()
    .map(({id, title}, index) => ({label: `${index + 1}. ${title}`, run: () => notifications.press(id)}));
  return (
    <>
      <p>{actions.length > 0 ? 'On the phone; press one to open it:' : 'The phone shows no notification.'}</p>
      <ActionRow actions={actions} />
    </>
  );
}

function PushServiceControls({control}: SectionProps): ReactElement | null {
  const getPushState = useCallback(() => control.sendRequest<PushState>('GET', 'push'), [control]);
  const state = usePolledValue<PushState | null>(getPushState, null);
  const [changes, setChanges] = useState<Partial<PushBehaviour>>({});
  if (state === null) {
    return null;
  }
  const {delayMs, isRefusing} = {...state.behaviour, ...changes};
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
      <div className="list">
        {state.pushes
          .slice(-MAX_LISTED_PUSH_COUNT)
          .reverse()
          .map(({id, title, body, userId, sentAt}) => (
            <div key={id}>
              {title}
              <small>
                {new Date(sentAt).toLocaleTimeString('en-GB', {timeStyle: 'short'})} · {userId} · {body}
              </small>
            </div>
          ))}
      </div>
    </>
  );
}

function NotificationControls(props: SectionProps): ReactElement {
  return (
    <>
      <NotificationTray {...props} />
      <PushServiceControls {...props} />
    </>
  );
}

export const section: PanelSection = {
  title: 'Notifications',
  icon: 'notifications',
  order: 85,
  Content: NotificationControls,
};
