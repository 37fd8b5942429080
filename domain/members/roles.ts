import {ROLES, type Role} from './types';

export const ROLE_LABELS: Record<Role, string> = {viewer: 'Viewer', engineer: 'Engineer', manager: 'Manager'};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  viewer: 'Sees output, alerts and reports, and changes nothing.',
  engineer: 'Runs site visits, edits notebooks and handles alerts.',
  manager: 'Manages sites, assets, alert rules, reports and members.',
};

/** `ROLES` is in ascending order: each role may read all that the roles before it may. */
export function isDemotion(previousRole: Role, nextRole: Role): boolean {
  return ROLES.indexOf(nextRole) < ROLES.indexOf(previousRole);
}
