import type {ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useVisit} from 'src/hooks/useVisits';
import type {RootScreenProps} from 'src/routes/types';

import {EntryForm} from './components/EntryForm';

export function LogEntryEditScreen({route}: RootScreenProps<'LogEntryEdit'>): ReactElement {
  return (
    <FormLoader title="New entry" source={useVisit(route.params.visitId)}>
      {visit => <EntryForm visit={visit} />}
    </FormLoader>
  );
}
