import type {ReactElement} from 'react';
import {useFormState, useWatch} from 'react-hook-form';

import {CollapsibleCard, NumberField, SwitchField} from 'src/components/common';

import {summariseCo2, summariseGeofence, summariseGrid, type SiteFormHandle} from '../viewModel';

interface SectionProps {
  form: SiteFormHandle;
}

export function Co2Section({form: {control}}: SectionProps): ReactElement {
  const {errors} = useFormState({control});
  const summary = summariseCo2(useWatch({control, name: 'co2KgPerKwh'}));
  return (
    <CollapsibleCard
      title="CO₂ factor"
      summary={summary}
      icon="eco"
      tone="solar"
      hasError={'co2KgPerKwh' in errors}>
      <NumberField
        control={control}
        name="co2KgPerKwh"
        label="CO₂ of grid electricity"
        unit="kg/kWh"
        hint="Your supplier or government publishes it."
      />
    </CollapsibleCard>
  );
}

export function GridSection({form: {control}}: SectionProps): ReactElement {
  const {errors} = useFormState({control});
  const [isOffGrid, exportLimitKw] = useWatch({control, name: ['isOffGrid', 'exportLimitKw']});
  return (
    <CollapsibleCard
      title="Grid connection"
      summary={summariseGrid(isOffGrid, exportLimitKw)}
      icon="electrical-services"
      tone="info"
      hasError={'exportLimitKw' in errors}>
      <SwitchField
        control={control}
        name="isOffGrid"
        label="Off-grid site"
        description="Output held back by a full battery raises no alert."
      />
      {!isOffGrid && (
        <NumberField
          control={control}
          name="exportLimitKw"
          label="Export limit"
          unit="kW"
          placeholder="None"
          hint="Output held back at this limit raises no alert."
        />
      )}
    </CollapsibleCard>
  );
}

export function GeofenceSection({form: {control}}: SectionProps): ReactElement {
  const {errors} = useFormState({control});
  return (
    <CollapsibleCard
      title="Check-in area"
      summary={summariseGeofence(useWatch({control, name: 'geofenceRadiusM'}))}
      icon="share-location"
      tone="hydro"
      hasError={'geofenceRadiusM' in errors}>
      <NumberField
        control={control}
        name="geofenceRadiusM"
        label="Radius"
        unit="m"
        isInteger
        hint="Cover the whole site. Engineers check in inside it, and are checked out when they leave."
      />
    </CollapsibleCard>
  );
}
