import type {ReactElement} from 'react';

import type {Visit} from 'domain/visits/types';
import {FormLoader} from 'src/components/common';
import {useAlert} from 'src/hooks/useAlerts';
import {useVisit} from 'src/hooks/useVisits';
import type {RootScreenProps} from 'src/routes/types';

import {SummaryForm} from './components/SummaryForm';
import {suggestAlertAsset} from './viewModel';

function AlertSummaryForm({visit, alertId}: {visit: Visit; alertId: string}): ReactElement {
  return <SummaryForm visit={suggestAlertAsset(visit, useAlert(alertId).data)} />;
}

export function VisitSummaryScreen({route}: RootScreenProps<'VisitSummary'>): ReactElement {
  return (
    <FormLoader title="Visit summary" source={useVisit(route.params.visitId)}>
      {visit =>
        visit.alertId === null ? (
          <SummaryForm visit={visit} />
        ) : (
          <AlertSummaryForm visit={visit} alertId={visit.alertId} />
        )
      }
    </FormLoader>
  );
}
