import {isGeneratorType, type Asset} from 'domain/assets/types';
import {formatRecentTime} from 'domain/format/dates';
import {MIN_HEALTHY_DAY_COUNT} from 'domain/models/calibration';
import {isPerformanceSource} from 'domain/models/expectedPower';
import type {EpochMs, UtcOffsets} from 'domain/time';

export interface CalibrationViewModel {
  title: string;
  description: string;
  isCalibrated: boolean;
}

/** Returns null for an asset whose output is not judged against an expectation. */
export function describeCalibration(
  {type, expected, calibration, calibrationResetAt}: Asset,
  utcOffsets: UtcOffsets,
  now: EpochMs,
): CalibrationViewModel | null {
  if (isGeneratorType(type) && expected?.source === 'reported') {
    return {
      title: 'From its data source',
      description: 'The data source sends the expected power, so Fieldwatt uses it as it is.',
      isCalibrated: true,
    };
  }
  if (calibration?.weather || calibration?.peers) {
    return {
      title: 'Calibrated to this asset',
      description: `Learnt from its recent healthy days, last at ${formatRecentTime(utcOffsets, calibration.fittedAt, now)}. Outages and alerts are left out.`,
      isCalibrated: true,
    };
  }
  if (calibrationResetAt === null && !(expected && isPerformanceSource(expected.source))) {
    return null;
  }
  return {
    title: calibrationResetAt === null ? 'From the nameplate' : 'Learning again',
    description: `Expected power follows the asset’s rating until Fieldwatt has seen ${MIN_HEALTHY_DAY_COUNT} healthy days.`,
    isCalibrated: false,
  };
}
