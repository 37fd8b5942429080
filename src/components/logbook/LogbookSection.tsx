import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {Visit} from 'domain/visits/types';
import {Card, DataBoundary, EmptyState, Notice, SectionLabel} from 'src/components/common';
import {useEntryDraftStorage, useLogbook} from 'src/hooks/useLogbook';
import {useIsVisitOwner} from 'src/hooks/useIsVisitOwner';
import {useTrackerState} from 'src/hooks/useVisitTracker';
import {hasContent} from 'src/sync/logbook/entryDraft';

import {LogEntryCard} from './LogEntryCard';

interface LogbookSectionProps {
  visit: Visit;
  /** False on a screen that has "Add entry" as its main action. */
  hasAddAction?: boolean;
}

export function LogbookSection({visit, hasAddAction = true}: LogbookSectionProps): ReactElement {
  const navigation = useNavigation();
  const source = useLogbook(visit.id);
  const isOwner = useIsVisitOwner(visit);
  const isLocal = useTrackerState(({localVisits}) => localVisits.some(local => local.visit.id === visit.id));
  const draftStorage = useEntryDraftStorage(visit.id);
  const hasDraft = useIsFocused() && isOwner && hasContent(draftStorage.read());
  const openEditor = (): void => navigation.navigate('LogEntryEdit', {visitId: visit.id});

  return (
    <>
      <SectionLabel action={isOwner && hasAddAction ? {label: 'Add entry', onPress: openEditor} : undefined}>
        Logbook
      </SectionLabel>
      {hasDraft && (
        <Notice
          tone="warning"
          icon="edit-note"
          message="You started an entry that isn’t saved yet."
          action={{label: 'Continue', onPress: openEditor}}
        />
      )}
      <DataBoundary
        // A visit that began on this phone without a signal has no entries on the server to wait for.
        source={{...source, data: source.data ?? (isLocal ? [] : undefined)}}
        isCompact>
        {entries =>
          entries.length > 0 ? (
            entries.map(entry => (
              <LogEntryCard key={entry.id} visit={visit} entry={entry} isOwner={isOwner} />
            ))
          ) : (
            <Card>
              <EmptyState
                icon="photo-camera"
                tone="neutral"
                title="No entries yet"
                message={
                  isOwner
                    ? 'Record what you find, with photos and video. It works without signal.'
                    : 'Notes, photos and videos from this visit appear here.'
                }
                isCompact
              />
            </Card>
          )
        }
      </DataBoundary>
    </>
  );
}
