import {createContext, useContext} from 'react';

import type {Member} from 'domain/members/types';
import type {OrganisationBackend} from 'src/networking/paths';
import type {DocumentCache} from 'src/store/documentCache';

/** The organisation that the signed-in user has open. */
export interface OrganisationScope {
  backend: OrganisationBackend;
  cache: DocumentCache;
  /** The signed-in user, with their role in this organisation. */
  member: Member;
}

export const OrganisationContext = createContext<OrganisationScope | null>(null);

export function useOrganisation(): OrganisationScope {
  const scope = useContext(OrganisationContext);
  if (scope === null) {
    throw new Error('useOrganisation requires an OrganisationContext provider');
  }
  return scope;
}
