import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {TrackedVisit} from 'domain/visits/tracking';
import {Button, IconButton, Row, Screen} from 'src/components/common';
import {LogbookSection} from 'src/components/logbook/LogbookSection';
import {useVisit} from 'src/hooks/useVisits';

import {ActiveNotices} from './ActiveNotices';
import {CheckOutButton} from './CheckOutButton';
import {TimerCard} from './TimerCard';

export function ActiveVisit({local}: {local: TrackedVisit}): ReactElement {
  const navigation = useNavigation();
  const visit = useVisit(local.visit.id).data ?? local.visit;
  return (
    <Screen
      title="Visit in progress"
      subtitle={visit.siteName}
      actions={
        <IconButton
          icon="menu-book"
          label="Notebooks"
          onPress={() => navigation.navigate('SiteNotebooks', {siteId: visit.siteId})}
        />
      }
      footer={
        <Row wraps>
          <CheckOutButton visit={visit} />
          <Button
            label="Add entry"
            icon="add-a-photo"
            isFlexible
            onPress={() => navigation.navigate('LogEntryEdit', {visitId: visit.id})}
          />
        </Row>
      }>
      <ActiveNotices tracked={local} />
      <TimerCard visit={visit} />
      <LogbookSection visit={visit} hasAddAction={false} />
    </Screen>
  );
}
