import {QueryClientProvider} from '@tanstack/react-query';
import {useMemo, type ReactElement, type ReactNode} from 'react';

import type {Member} from 'domain/members/types';
import {useDevice} from 'src/device';
import {OrganisationContext} from 'src/hooks/useOrganisation';
import {useQueryClientInstance} from 'src/hooks/useQueryClientInstance';
import {useBackend} from 'src/networking/backend';
import {DocumentCache} from 'src/store/documentCache';

interface Props {
  member: Member;
  children: ReactNode;
}

/** Give it a `key` that changes with the organisation, so that no query result carries over. */
export function OrganisationProvider({member, children}: Props): ReactElement {
  const {userId, orgId} = member;
  const {storage} = useDevice();
  const rootBackend = useBackend();
  const queryClient = useQueryClientInstance();
  // Listeners depend on these two, and must not restart when the member's name or role changes.
  const backend = useMemo(() => ({...rootBackend, orgId}), [rootBackend, orgId]);
  const cache = useMemo(() => new DocumentCache(storage, userId, orgId), [storage, userId, orgId]);
  const scope = useMemo(() => ({backend, cache, member}), [backend, cache, member]);

  return (
    <OrganisationContext value={scope}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </OrganisationContext>
  );
}
