import {useCallback, type ReactElement} from 'react';

import type {PanelSection, SectionProps} from '../section';
import {usePolledValue} from '../usePolledValue';

const MAX_LISTED_MAIL_COUNT = 30;

function MailList({control}: SectionProps): ReactElement {
  const listMails = useCallback(() => control.listMails(), [control]);
  const mails = usePolledValue(listMails, []).slice(-MAX_LISTED_MAIL_COUNT).reverse();
  if (mails.length === 0) {
    return <p>What the server sends arrives here, and goes nowhere else.</p>;
  }
  return (
    <div className="list">
      {mails.map(({id, subject, to, receivedAt}) => (
        <a key={id} href={`/control/mails/${id}`} target="_blank" rel="noreferrer">
          {subject}
          <small>
            {new Date(receivedAt).toLocaleTimeString('en-GB', {timeStyle: 'short'})} · {to.join(', ')}
          </small>
        </a>
      ))}
    </div>
  );
}

export const section: PanelSection = {title: 'E-mails', icon: 'mail', Content: MailList};
