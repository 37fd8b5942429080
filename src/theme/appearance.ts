import type {MaterialIconsIconName} from '@react-native-vector-icons/material-icons/static';

import type {Severity} from 'domain/alerts/types';
import type {AssetType} from 'domain/assets/types';
import {ASSET_TONES, type Tone} from 'domain/theme/colors';

export type IconName = MaterialIconsIconName;

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const ASSET_APPEARANCE: Record<AssetType, Appearance> = {
  solar: {icon: 'solar-power', tone: ASSET_TONES.solar},
  wind: {icon: 'wind-power', tone: ASSET_TONES.wind},
  hydro: {icon: 'water', tone: ASSET_TONES.hydro},
  battery: {icon: 'battery-charging-full', tone: ASSET_TONES.battery},
  ev_charger: {icon: 'ev-station', tone: ASSET_TONES.ev_charger},
  heat_pump: {icon: 'heat-pump', tone: ASSET_TONES.heat_pump},
  meter: {icon: 'electric-meter', tone: ASSET_TONES.meter},
  component: {icon: 'memory', tone: ASSET_TONES.component},
};

export const SEVERITY_APPEARANCE: Record<Severity, Appearance> = {
  info: {icon: 'info-outline', tone: 'info'},
  warning: {icon: 'warning-amber', tone: 'warning'},
  critical: {icon: 'error-outline', tone: 'fault'},
};
