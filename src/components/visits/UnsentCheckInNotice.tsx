import type {ReactElement} from 'react';

import {SECOND_MS} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {Notice} from 'src/components/common';
import {useIsOnline} from 'src/hooks/useIsOnline';
import {useNow} from 'src/hooks/useNow';
import {useIsCheckInUnsent} from 'src/hooks/useVisits';

/** With a connection a check-in is sent within this time, and the notice would only flash. */
const SENDING_DELAY_MS = 5 * SECOND_MS;

export function UnsentCheckInNotice({visit}: {visit: Visit}): ReactElement | null {
  const isUnsent = useIsCheckInUnsent(visit.id) && visit.receivedAt === null;
  const isDelayed = useNow(SENDING_DELAY_MS) - visit.checkInAt >= SENDING_DELAY_MS;
  const isOnline = useIsOnline();
  if (!isUnsent || (isOnline && !isDelayed)) {
    return null;
  }
  const message =
    visit.state === 'active'
      ? 'Nobody knows you’re here yet. Your check-in is saved on this phone until it can be sent.'
      : 'Nobody knows of this visit yet. It’s saved on this phone until it can be sent.';
  return <Notice tone="warning" icon="cloud-upload" message={message} />;
}
