import type {ReactElement} from 'react';

import {calculateGenerationValue} from 'domain/energy/generationValue';
import {formatMoney, toEnergyQuantity} from 'domain/format/units';
import {getLocalDate} from 'domain/time';
import {StatTile} from 'src/components/common';
import {useSiteEnergy} from 'src/hooks/usePeriodEnergy';

import type {AssetAlertScope} from '../diagnosis';

/** The energy is priced at what the site's generation earned on the day that the alert opened. */
export function LossTile({
  scope: {alert, site},
  energyKwh,
}: {
  scope: AssetAlertScope;
  energyKwh: number;
}): ReactElement {
  const date = getLocalDate(site.utcOffsets, alert.openedAt);
  const siteDays = useSiteEnergy(site, {firstDate: date, lastDate: date}).data?.days;
  const amount = siteDays ? calculateGenerationValue(site, siteDays, [{date, energyKwh}]) : null;
  return (
    <StatTile
      label={alert.isResolved ? 'Lost' : 'Lost so far'}
      quantity={toEnergyQuantity(energyKwh)}
      color="warning"
      context={amount === null ? null : `about ${formatMoney(amount, site.currency)}`}
    />
  );
}
