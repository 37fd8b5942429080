import {useCallback, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {ActionRow} from '../controls';
import type {PanelSection, SectionProps} from '../section';
import {usePolledValue} from '../usePolledValue';

const MAX_LISTED_PUSH_COUNT = 30;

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

function PushList({control}: SectionProps): ReactElement {
  const listPushes = useCallback(async () => (await control.getPushState()).pushes, [control]);
  const pushes = usePolledValue(listPushes, []).slice(-MAX_LISTED_PUSH_COUNT).reverse();
  return (
    <div className="list">
      {pushes.map(({id, title, body, userId, sentAt}) => (
        <div key={id}>
          {title}
          <small>
            {new Date(sentAt).toLocaleTimeString('en-GB', {timeStyle: 'short'})} · {userId} · {body}
          </small>
        </div>
      ))}
    </div>
  );
}

function NotificationControls(props: SectionProps): ReactElement {
  return (
    <>
      <NotificationTray {...props} />
      <PushList {...props} />
    </>
  );
}

export const section: PanelSection = {
  title: 'Notifications',
  icon: 'notifications',
  Content: NotificationControls,
};
