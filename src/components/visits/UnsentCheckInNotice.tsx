import type {ReactElement} from 'react';

import type {Visit} from 'domain/visits/types';
import {Notice} from 'src/components/common';
import {useIsCheckInUnsent} from 'src/hooks/useVisits';

export function UnsentCheckInNotice({visit}: {visit: Visit}): ReactElement | null {
  const message =
    visit.state === 'active'
      ? 'Nobody knows you’re here yet. Your check-in is saved on this phone until it can be sent.'
      : 'Nobody knows of this visit yet. It’s saved on this phone until it can be sent.';
  return useIsCheckInUnsent(visit.id) ? (
    <Notice tone="warning" icon="cloud-upload" message={message} />
  ) : null;
}
