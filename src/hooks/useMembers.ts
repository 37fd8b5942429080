import type {Invitation, Member} from 'domain/members/types';
import {observeInvitations, observeMembers} from 'src/networking/members';

import {useLiveList, type LiveData} from './useLiveData';

export function useMembers(): LiveData<Member[]> {
  return useLiveList('members', 'all', observeMembers);
}

/** Only managers may read them. */
export function useInvitations(): LiveData<Invitation[]> {
  return useLiveList('invitations', 'all', observeInvitations);
}
