import {calculateClearSkyGhi} from 'domain/models/solar/irradiance';
import {calculateSolarHour, calculateSunPosition} from 'domain/models/solar/sunPosition';
import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs} from 'domain/time';

import {getNoise} from './noise';
import type {DemoSite} from './types';

export interface Weather {
  ghi_w_m2: number;
  ambient_temp_c: number;
  wind_speed_m_s: number;
  flow_m3_s: number;
}

export function simulateWeather(site: DemoSite, time: EpochMs): Weather {
  const sampleNoise = (name: string, periodMs: number): number =>
    getNoise(`${site.id}/${name}`, time, periodMs);
  const cloudCover =
    site.cloudiness * sampleNoise('front', DAY_MS) * (0.8 + 1.2 * sampleNoise('cloud', 35 * MINUTE_MS));
  const dailyTempSwingC = 5 * Math.cos(((calculateSolarHour(site, time) - 15) / 24) * 2 * Math.PI);
  return {
    ghi_w_m2: calculateClearSkyGhi(calculateSunPosition(site, time)) * Math.max(0.1, 1 - cloudCover),
    ambient_temp_c: site.meanTempC + dailyTempSwingC + 6 * (sampleNoise('air', 2 * DAY_MS) - 0.5),
    wind_speed_m_s: 5.5 + 4 * sampleNoise('wind', 14 * HOUR_MS) + 0.9 * sampleNoise('gust', 50 * MINUTE_MS),
    flow_m3_s: 0.9 + 0.45 * sampleNoise('river', 2 * DAY_MS) + 0.06 * sampleNoise('surge', 3 * HOUR_MS),
  };
}
