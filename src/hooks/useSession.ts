import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

import type {SessionState, SessionStore} from 'src/store/sessionStore';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const store = useContext(SessionStoreContext);
  if (store === null) {
    throw new Error('useSessionStore requires a SessionStoreContext provider');
  }
  return store;
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useSessionStore(), select);
}
