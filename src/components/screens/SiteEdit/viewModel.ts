import type {UseFormReturn} from 'react-hook-form';

import {formatUtcOffset} from 'domain/format/dates';
import {formatSetting} from 'domain/format/numbers';
import {coordinatesSchema, DEFAULT_SITE_SETTINGS, siteSettingsSchema} from 'domain/sites/schemas';
import type {Coordinates, Site, SiteSettings, TimezoneOption} from 'domain/sites/types';
import type {IsoDate} from 'domain/time';
import type {Option} from 'src/components/common/option';

/** Six decimals of a degree are about 0.1 m. */
const COORDINATE_DECIMALS = 6;

export interface TariffValues {
  effectiveFrom: IsoDate;
  importPricePerKwh: number | null;
  exportPricePerKwh: number | null;
}

/** The settings while they are being entered: a number is null until it is typed. */
export interface SiteValues extends Omit<SiteSettings, 'lat' | 'lng' | 'tariffs'> {
  lat: number | null;
  lng: number | null;
  tariffs: TariffValues[];
}

export type SiteFormHandle = UseFormReturn<SiteValues, unknown, SiteSettings>;

/** A new site starts with the currency of the newest site that has prices. */
export function createSiteValues(otherSites: readonly Site[]): SiteValues {
  const [pricedSite] = otherSites
    .filter(site => site.tariffs.length > 0)
    .sort((a, b) => b.createdAt - a.createdAt);
  const {currency} = pricedSite ?? DEFAULT_SITE_SETTINGS;
  return {...DEFAULT_SITE_SETTINGS, currency, name: '', lat: null, lng: null, timezone: ''};
}

export function toSiteValues(site: Site): SiteValues {
  return siteSettingsSchema.cast(site, {stripUnknown: true});
}

/** Returns null until both coordinates are valid. */
export function toPosition(lat: number | null, lng: number | null): Coordinates | null {
  const position = {lat, lng};
  return coordinatesSchema.isValidSync(position) ? (position as Coordinates) : null;
}

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** "America/New York" */
export function formatTimezone(timezone: string): string {
  return timezone.replace(/_/g, ' ');
}

export function toTimezoneOptions(timezones: readonly TimezoneOption[]): Option<string>[] {
  return timezones.map(({timezone, offsetMin}) => ({
    value: timezone,
    label: formatTimezone(timezone),
    description: formatUtcOffset(offsetMin),
  }));
}

/** New prices start as a copy of the last ones. */
export function createTariffValues(tariffs: readonly TariffValues[], today: IsoDate): TariffValues {
  return {importPricePerKwh: null, exportPricePerKwh: null, ...tariffs.at(-1), effectiveFrom: today};
}

function isEntered(value: number | null | undefined): value is number {
  return Number.isFinite(value);
}

export function summariseGeofence(radiusM: number | null): string {
  return isEntered(radiusM) ? `Within ${formatSetting(radiusM)} m of the pin` : 'Not set';
}

export function summariseGrid(isOffGrid: boolean, exportLimitKw: number | null): string {
  if (isOffGrid) {
    return 'Off-grid';
  }
  return isEntered(exportLimitKw)
    ? `Export limited to ${formatSetting(exportLimitKw)} kW`
    : 'No export limit';
}

export function summarisePrices(tariffs: readonly TariffValues[], currency: string): string {
  const {importPricePerKwh, exportPricePerKwh} = tariffs.at(-1) ?? {};
  return isEntered(importPricePerKwh) && isEntered(exportPricePerKwh)
    ? `Buy ${importPricePerKwh}, sell ${exportPricePerKwh} ${currency} per kWh`
    : 'Add them to see savings and revenue';
}

export function summariseCo2(co2KgPerKwh: number | null): string {
  return isEntered(co2KgPerKwh) ? `${formatSetting(co2KgPerKwh)} kg per kWh` : 'Add it to see CO₂ avoided';
}
