import {createStore, type StoreApi} from 'zustand/vanilla';

import type {PermissionName, Permissions, PermissionStatus} from 'src/device/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

interface PermissionsState {
  statuses: PermissionStatuses;
  /** The user's answer to a system prompt, which only an undetermined permission shows. */
  promptAnswer: 'granted' | 'denied';
  openSettingsCount: number;
}

export interface FakePermissions extends Permissions {
  state: StoreApi<PermissionsState>;
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Throws as the native library does when the permission is missing. */
  assertGranted(name: PermissionName): void;
}

export function createFakePermissions(initialStatuses: Partial<PermissionStatuses> = {}): FakePermissions {
  const state = createStore<PermissionsState>(() => ({
    statuses: {location: 'granted', camera: 'granted', notifications: 'granted', ...initialStatuses},
    promptAnswer: 'granted',
    openSettingsCount: 0,
  }));
  const getStatus = (name: PermissionName): PermissionStatus => state.getState().statuses[name];

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    state.setState(({statuses}) => ({statuses: {...statuses, [name]: status}}));
  }

  return {
    state,
    setStatus,
    assertGranted(name) {
      if (getStatus(name) !== 'granted') {
        throw new Error(`Permission ${name} is ${getStatus(name)}`);
      }
    },
    getStatus: async name => getStatus(name),
    async request(name) {
      if (getStatus(name) === 'undetermined') {
        setStatus(name, state.getState().promptAnswer);
      }
      return getStatus(name);
    },
    async openSettings() {
      state.setState(({openSettingsCount}) => ({openSettingsCount: openSettingsCount + 1}));
    },
  };
}
