import type {MaterialIconsIconName} from '@react-native-vector-icons/material-icons/static';

import type {Severity} from 'domain/alerts/types';
import type {AssetType} from 'domain/assets/types';

import type {Tone} from './colors';

export type IconName = MaterialIconsIconName;

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const ASSET_APPEARANCE: Record<AssetType, Appearance> = {
  solar: {icon: 'solar-power', tone: 'solar'},
  wind: {icon: 'wind-power', tone: 'wind'},
  hydro: {icon: 'water', tone: 'hydro'},
  battery: {icon: 'battery-charging-full', tone: 'battery'},
  ev_charger: {icon: 'ev-station', tone: 'ev_charger'},
  heat_pump: {icon: 'heat-pump', tone: 'heat_pump'},
  meter: {icon: 'electric-meter', tone: 'info'},
  component: {icon: 'memory', tone: 'neutral'},
};

export const SEVERITY_APPEARANCE: Record<Severity, Appearance> = {
  info: {icon: 'info-outline', tone: 'info'},
  warning: {icon: 'warning-amber', tone: 'warning'},
  critical: {icon: 'error-outline', tone: 'fault'},
};
