import {useEffect} from 'react';

import {useDevice} from 'src/device';
import {FieldDataPrefetcher} from 'src/sync/notebooks/fieldDataPrefetcher';

import {useHasFieldRole} from './useHasFieldRole';
import {useOrganisation} from './useOrganisation';

/** Lets an engineer or a manager work offline at a site that they have never opened. */
export function useFieldDataPrefetch(): void {
  const {backend, cache} = useOrganisation();
  const {clock} = useDevice();
  const hasFieldRole = useHasFieldRole();
  useEffect(
    () => (hasFieldRole ? new FieldDataPrefetcher(backend, cache, clock).start() : undefined),
    [hasFieldRole, backend, cache, clock],
  );
}
