import type {Role} from 'domain/members/types';

export const DEMO_ORGANISATION = {id: 'demo', name: 'Meridian Community Energy'};
export const EMPTY_ORGANISATION = {id: 'empty', name: 'New Energy Co-op'};

export interface TestLogin {
  userId: string;
  displayName: string;
  email: string;
  password: string;
  orgId: string;
  role: Role;
}

export function createLogin(name: string, displayName: string, orgId: string, role: Role): TestLogin {
  return {
    userId: name,
    displayName,
    email: `${name}@fieldwatt.test`,
    password: 'fieldwatt-demo',
    orgId,
    role,
  };
}

export const DEMO_MANAGER = createLogin('manager', 'Demo Manager', DEMO_ORGANISATION.id, 'manager');
export const DEMO_ENGINEER = createLogin('engineer', 'Demo Engineer', DEMO_ORGANISATION.id, 'engineer');
export const DEMO_VIEWER = createLogin('viewer', 'Demo Viewer', DEMO_ORGANISATION.id, 'viewer');
export const EMPTY_MANAGER = createLogin('new-manager', 'New Manager', EMPTY_ORGANISATION.id, 'manager');

export const TEST_LOGINS = [DEMO_MANAGER, DEMO_ENGINEER, DEMO_VIEWER, EMPTY_MANAGER];
