import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Account} from 'domain/accounts/types';
import {isDemotion} from 'domain/members/roles';
import type {Member} from 'domain/members/types';
import type {Device} from 'src/device';

import {clearOrganisationData, clearSessionData} from './localData';

const SESSION_STORAGE_KEY = 'session';

/** What lets the app open offline. It holds no token: those are in the keychain. */
interface StoredSession {
  account: Account | null;
  /** Null until the server has answered for this account. */
  memberships: Member[] | null;
  selectedOrgId: string | null;
}

export interface SessionState extends StoredSession {
  /** True until Firebase Auth has reported whether the keychain holds a session. */
  isRestoring: boolean;
  /** True from the user's request to sign out until the next change of account. */
  isSigningOut: boolean;
  /** True when the last session ended without the user asking for it. */
  wasSessionRefused: boolean;
  /** False while the phone is online but Firebase Auth does not answer. The app is then read-only. */
  isAuthReachable: boolean;
  /** Rises when the user's role in the open organisation is lowered, which resets its screens. */
  demotionCount: number;
  /** Rises with each `reloadMemberships`, which restarts the listener. */
  membershipReloadCount: number;
  reloadMemberships(): void;
  setAccount(account: Account | null): void;
  setMemberships(memberships: Member[]): void;
  switchOrganisation(orgId: string): void;
}

export type SessionStore = StoreApi<SessionState>;

const SIGNED_OUT_SESSION: StoredSession = {account: null, memberships: null, selectedOrgId: null};

/** Returns the user's member document in the open organisation. */
export function selectActiveMember({memberships, selectedOrgId}: StoredSession): Member | undefined {
  return memberships?.find(({orgId}) => orgId === selectedOrgId);
}

export function selectCanSwitchOrganisation({memberships}: StoredSession): boolean {
  return memberships !== null && memberships.length > 1;
}

export function createSessionStore(device: Device): SessionStore {
  const storedJson = device.storage.getString(SESSION_STORAGE_KEY);
  const storedSession =
    storedJson === undefined ? SIGNED_OUT_SESSION : (JSON.parse(storedJson) as StoredSession);

  const store = createStore<SessionState>((set, get) => ({
    ...storedSession,
    isRestoring: true,
    isSigningOut: false,
    wasSessionRefused: false,
    isAuthReachable: true,
    demotionCount: 0,
    membershipReloadCount: 0,

    reloadMemberships: () => set(state => ({membershipReloadCount: state.membershipReloadCount + 1})),

    setAccount(account) {
      const {account: previousAccount, isSigningOut} = get();
      if (account?.userId === previousAccount?.userId) {
        set({account, isRestoring: false});
        return;
      }
      if (previousAccount !== null) {
        clearSessionData(device);
      }
      set({
        ...SIGNED_OUT_SESSION,
        account,
        isRestoring: false,
        isSigningOut: false,
        isAuthReachable: true,
        wasSessionRefused: account === null && !isSigningOut,
      });
    },

    setMemberships(unsortedMemberships) {
      const memberships = [...unsortedMemberships].sort((a, b) =>
        a.organisationName.localeCompare(b.organisationName),
      );
      const {memberships: previousMemberships, selectedOrgId, demotionCount} = get();
      const findMember = (orgId: string | null): Member | undefined =>
        memberships.find(member => member.orgId === orgId);
      const reducedMemberships = (previousMemberships ?? []).filter(({orgId, role}) => {
        const member = findMember(orgId);
        return member === undefined || isDemotion(role, member.role);
      });
      reducedMemberships.forEach(member => clearOrganisationData(device, member));
      const isOpenOrganisationAffected = reducedMemberships.some(({orgId}) => orgId === selectedOrgId);
      set({
        memberships,
        selectedOrgId: (findMember(selectedOrgId) ?? memberships[0])?.orgId ?? null,
        demotionCount: demotionCount + Number(isOpenOrganisationAffected),
      });
    },

    switchOrganisation(orgId) {
      if (get().memberships?.some(member => member.orgId === orgId)) {
        set({selectedOrgId: orgId});
      }
    },
  }));

  store.subscribe(({account, memberships, selectedOrgId}) => {
    if (account !== null) {
      const session: StoredSession = {account, memberships, selectedOrgId};
      device.storage.set(SESSION_STORAGE_KEY, JSON.stringify(session));
    }
  });
  return store;
}
