import type {Alert} from 'domain/alerts/alert';
import type {Asset} from 'domain/assets/types';
import {formatDuration, formatTime} from 'domain/format/dates';
import {OVERDUE_DELAY_MS} from 'domain/visits/limits';
import type {Visit} from 'domain/visits/types';
import {getVisitUtcOffsets} from 'domain/visits/visit';
import {listAssetOptions} from 'src/components/monitoring/assetOptions';
import {getElapsedMs} from 'src/components/visits/visitLabels';
import type {IconName, Tone} from 'src/theme';

export interface AssetChoice {
  id: string;
  name: string;
  icon?: IconName;
  tone?: Tone;
}

/** Deleted assets of the visit stay. */
export function listAssetChoices(siteAssets: readonly Asset[], visit: Visit): AssetChoice[] {
  const choices = listAssetOptions(siteAssets).map(({value, label, icon, tone}) => ({
    id: value,
    name: label,
    icon,
    tone,
  }));
  const missingChoices = visit.assetIds
    .map((id, index) => ({id, name: visit.assetNames[index], icon: 'delete-outline' as const}))
    .filter(({id}) => !choices.some(choice => choice.id === id));
  return [...choices, ...missingChoices].sort((first, second) => first.name.localeCompare(second.name));
}

/** A first summary starts with the asset of the alert that the visit answers. */
export function suggestAlertAsset(visit: Visit, alert: Alert | null | undefined): Visit {
  return visit.summarySavedAt === null && alert?.assetId && alert.assetName
    ? {...visit, assetIds: [alert.assetId], assetNames: [alert.assetName]}
    : visit;
}

export function describeCheckOut(visit: Visit): {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
} {
  const {checkInAt, checkOutAt, checkOutReason} = visit;
  const endTime = checkOutAt ?? checkInAt;
  const [start, end] = [checkInAt, endTime].map(time => formatTime(getVisitUtcOffsets(visit), time));
  if (checkOutReason === 'overdue') {
    const subtitle = `At ${end}, ${formatDuration(OVERDUE_DELAY_MS)} after your planned end. Let your managers know that you’re safe.`;
    return {icon: 'alarm', tone: 'fault', title: 'Checked out as overdue', subtitle};
  }
  const subtitle = `${start} to ${end} · ${formatDuration(getElapsedMs(visit, endTime))} on site`;
  return checkOutReason === 'left_site'
    ? {icon: 'directions-walk', tone: 'accent', title: 'Checked out when you left the site', subtitle}
    : {icon: 'task-alt', tone: 'accent', title: 'You’ve checked out', subtitle};
}
