import type {UnresolvedAlert} from 'domain/alerts/alert';
import type {AssetMonitoring} from 'domain/alerts/rule';
import type {Calibration} from 'domain/models/types';
import type {AssetTail} from 'domain/readings/assetTail';
import type {Metric, Sample} from 'domain/readings/metrics';
import type {ExpectedSample} from 'domain/readings/packing';
import type {EpochMs, IsoDate} from 'domain/time';

export const GENERATOR_TYPES = ['solar', 'wind', 'hydro'] as const;
export type GeneratorType = (typeof GENERATOR_TYPES)[number];

export const ASSET_TYPES = [
  ...GENERATOR_TYPES,
  'battery',
  'ev_charger',
  'heat_pump',
  'meter',
  'component',
] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export const METER_ROLES = ['grid', 'generation', 'consumption'] as const;
export type MeterRole = (typeof METER_ROLES)[number];

/** How an energy metric counts: since installation, since local midnight, or per interval. */
export const COUNTER_KINDS = ['lifetime', 'daily', 'interval'] as const;
export type CounterKind = (typeof COUNTER_KINDS)[number];

export type AssetStatus = 'ok' | 'warning' | 'fault' | 'offline';

/** The origin of an expected value, best first. `clear_sky` and `profile` are only drawn on the chart. */
export type ExpectationSource = 'reported' | 'weather' | 'peers' | 'clear_sky' | 'profile';

export const DEFAULT_OFFLINE_TIMEOUT_MIN = 15;
export const MAX_COMPONENT_DEPTH = 8;

/** What a manager enters in Asset Edit. A field that the type does not use, or that is unknown, is null. */
export interface AssetSettings {
  parentId: string | null;
  type: AssetType;
  name: string;
  make: string;
  model: string;
  serial: string;
  firmware: string;
  /** The DC rating for solar; otherwise the rated power. */
  capacityKw: number;
  /** Empty for an asset that takes its power and status from its children. */
  sourceId: string;
  /** Its readings are entered by hand, so its silence is no problem. */
  isReadManually: boolean;
  counterKind: CounterKind;
  offlineTimeoutMin: number;
  isNightStandbyEnabled: boolean;
  meterRole: MeterRole | null;
  tiltDeg: number | null;
  /** Clockwise from north. */
  azimuthDeg: number | null;
  acLimitKw: number | null;
  hubHeightM: number | null;
  rotorDiameterM: number | null;
  headM: number | null;
  storageCapacityKwh: number | null;
}

export interface ExpectedPower {
  ts: EpochMs;
  expectedPowerKw: number;
  source: ExpectationSource;
  modelVersion: string;
}

/** An asset's energy so far on the local `date`. The two directions are never netted; null is unknown. */
export interface AssetEnergyToday {
  date: IsoDate;
  /** In the positive direction: generated, consumed, discharged or imported. */
  forwardKwh: number | null;
  /** In the negative direction: charged or exported. */
  reverseKwh: number | null;
  /** The site's consumption, from the `consumption_kw` of a meter or inverter. */
  consumptionKwh: number | null;
  /** The shortfall against an expectation from the data source, weather or peers. */
  lostKwh: number | null;
}

/** The mean power in kW over the latest window of a counter, which ends at `ts`. */
export interface CounterPower extends Sample {
  uncertaintyKw: number;
  /** Null until the counter has risen. */
  resolutionKwh: number | null;
}

/** What the server derives from an asset's readings. */
export interface AssetLiveState {
  status: AssetStatus;
  /** The time of the newest reading; null before the first. */
  lastSeenAt: EpochMs | null;
  latestSamples: Partial<Record<Metric, Sample>>;
  /** Only on a generator that has sent an energy counter without `power_kw`. */
  counterPower?: CounterPower;
  expected: ExpectedSample | null;
  energyToday: AssetEnergyToday | null;
  unresolvedAlerts: UnresolvedAlert[];
  monitoring: AssetMonitoring;
  /** Only while its logger is steady. The app's copies of an asset leave it out. */
  tail?: AssetTail | null;
}

/** `organisations/{orgId}/assets/{assetId}` */
export interface Asset extends AssetSettings, AssetLiveState {
  id: string;
  orgId: string;
  siteId: string;
  /** Null until the first fit, and after a reset. */
  calibration: Calibration | null;
  /** Calibration and the fixed reference use only what follows a manager's last reset. */
  calibrationResetAt: EpochMs | null;
  createdAt: EpochMs;
}

export function isGeneratorType(type: AssetType): type is GeneratorType {
  return GENERATOR_TYPES.some(generatorType => generatorType === type);
}
