import type {ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useVisit} from 'src/hooks/useVisits';
import type {RootScreenProps} from 'src/routes/types';

import {SummaryForm} from './components/SummaryForm';

export function VisitSummaryScreen({route}: RootScreenProps<'VisitSummary'>): ReactElement {
  return (
    <FormLoader title="Visit summary" source={useVisit(route.params.visitId)}>
      {visit => <SummaryForm visit={visit} />}
    </FormLoader>
  );
}
