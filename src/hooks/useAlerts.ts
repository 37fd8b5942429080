import {useCallback} from 'react';

import type {Alert} from 'domain/alerts/alert';
import {observeAlert} from 'src/networking/alerts';

import {useLiveDocument, type LiveData} from './useLiveData';

export function useAlert(alertId: string): LiveData<Alert | null> {
  return useLiveDocument<Alert>(
    'alerts',
    alertId,
    useCallback((backend, observer) => observeAlert(backend, alertId, observer), [alertId]),
  );
}
