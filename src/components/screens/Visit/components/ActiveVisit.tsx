import type {ReactElement} from 'react';

import type {TrackedVisit} from 'domain/visits/tracking';
import {Row, Screen} from 'src/components/common';
import {useVisit} from 'src/hooks/useVisits';

import {ActiveNotices} from './ActiveNotices';
import {CheckOutButton} from './CheckOutButton';
import {TimerCard} from './TimerCard';

export function ActiveVisit({local}: {local: TrackedVisit}): ReactElement {
  const visit = useVisit(local.visit.id).data ?? local.visit;
  return (
    <Screen
      title="Visit in progress"
      subtitle={visit.siteName}
      footer={
        <Row wraps>
          <CheckOutButton visit={visit} />
        </Row>
      }>
      <ActiveNotices tracked={local} />
      <TimerCard visit={visit} />
    </Screen>
  );
}
