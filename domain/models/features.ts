interface FeatureSettings {
  /** In the feature's own unit. */
  binWidth: number;
  /** The age at which a sample counts half. */
  halfLifeDays: number;
  /** A bin's factor is pulled towards 1 as if by this many samples, so that a sparse bin changes little. */
  priorSampleCount: number;
}

/**
 * The variables along which calibration corrects a nameplate estimate, in fitting order. Each model's
 * main input comes first and has no prior, because it carries the overall scale.
 */
export const FEATURE_SETTINGS = {
  irradianceWM2: {binWidth: 100, halfLifeDays: 20, priorSampleCount: 0},
  sunElevationDeg: {binWidth: 5, halfLifeDays: 20, priorSampleCount: 3},
  moduleTempC: {binWidth: 10, halfLifeDays: 20, priorSampleCount: 3},
  // Shadows move with the season and soiling changes with each rain, so these forget faster.
  sunnySolarHour: {binWidth: 1, halfLifeDays: 5, priorSampleCount: 1},
  cloudySolarHour: {binWidth: 2, halfLifeDays: 5, priorSampleCount: 1},

  windSpeedMS: {binWidth: 0.5, halfLifeDays: 40, priorSampleCount: 0},
  windDirectionDeg: {binWidth: 20, halfLifeDays: 40, priorSampleCount: 10},
  ambientTempC: {binWidth: 4, halfLifeDays: 40, priorSampleCount: 10},

  // The head changes with the water level, which is not measured.
  log2Flow: {binWidth: 0.25, halfLifeDays: 5, priorSampleCount: 0},

  peerCapacityFactor: {binWidth: 0.1, halfLifeDays: 20, priorSampleCount: 0},
} satisfies Record<string, FeatureSettings>;

export type Feature = keyof typeof FEATURE_SETTINGS;
export const FEATURES = Object.keys(FEATURE_SETTINGS) as Feature[];
