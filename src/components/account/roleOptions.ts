import {ROLE_DESCRIPTIONS, ROLE_LABELS} from 'domain/members/roles';
import {ROLES, type Role} from 'domain/members/types';
import type {Option} from 'src/components/common';
import type {IconName, Tone} from 'src/theme';

export const ROLE_APPEARANCE: Record<Role, {icon: IconName; tone: Tone}> = {
  viewer: {icon: 'visibility', tone: 'info'},
  engineer: {icon: 'engineering', tone: 'hydro'},
  manager: {icon: 'admin-panel-settings', tone: 'accent'},
};

export const ROLE_OPTIONS: Option<Role>[] = ROLES.map(role => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
  ...ROLE_APPEARANCE[role],
}));
