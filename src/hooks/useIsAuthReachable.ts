import {createContext, useContext} from 'react';

export const AuthReachabilityContext = createContext(true);

/** False while the phone is online but Firebase Auth does not answer. Commands are then disabled. */
export function useIsAuthReachable(): boolean {
  return useContext(AuthReachabilityContext);
}
