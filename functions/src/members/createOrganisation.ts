import {randomUUID} from 'node:crypto';

import type {Organisation} from 'domain/members/types';
import {getOrganisationRef} from 'functions/src/collections';
import type {ServerContext} from 'functions/src/context';

/** Creates an organisation with no members. Rejects when `id` is taken. */
export async function createOrganisation(
  {firestore, clock}: Pick<ServerContext, 'firestore' | 'clock'>,
  {id = randomUUID(), name}: {id?: string; name: string},
): Promise<Organisation> {
  const organisation: Organisation = {id, name, createdAt: clock.now()};
  await getOrganisationRef(firestore, id).create(organisation);
  return organisation;
}
