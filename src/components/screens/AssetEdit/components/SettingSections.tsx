import type {ReactElement} from 'react';
import {useFormState, useWatch} from 'react-hook-form';

import {canHaveNightStandby} from 'domain/assets/schemas';
import type {AssetType} from 'domain/assets/types';
import {CollapsibleCard, NumberField, Row, SelectField, SwitchField, TextField} from 'src/components/common';
import {ASSET_APPEARANCE} from 'src/theme';

import {summariseTypeSection, type TypeSection} from '../typeFields';
import {
  COUNTER_KIND_OPTIONS,
  describeOfflineTimeout,
  listReportingOptions,
  type AssetFormHandle,
} from '../viewModel';

const NAMEPLATE_FIELDS = ['make', 'model', 'serial', 'firmware'] as const;

interface SectionProps {
  form: AssetFormHandle;
}

export function TypeFieldsSection({
  form: {control},
  type,
  section,
}: SectionProps & {type: AssetType; section: TypeSection}): ReactElement {
  const {errors} = useFormState({control});
  const names = section.fields.map(({name}) => name);
  return (
    <CollapsibleCard
      title={section.title}
      summary={summariseTypeSection(section, useWatch({control, name: names}))}
      hasError={names.some(name => name in errors)}
      {...ASSET_APPEARANCE[type]}>
      {section.fields.map(field => (
        <NumberField key={field.name} control={control} {...field} />
      ))}
    </CollapsibleCard>
  );
}

export function NameplateSection({form: {control}}: SectionProps): ReactElement {
  const {errors} = useFormState({control});
  const [make, model, serial] = useWatch({control, name: NAMEPLATE_FIELDS});
  return (
    <CollapsibleCard
      title="Make and model"
      summary={
        [`${make} ${model}`.trim(), serial].filter(Boolean).join(' · ') || 'With serial number and firmware'
      }
      icon="label-outline"
      tone="hydro"
      hasError={NAMEPLATE_FIELDS.some(name => name in errors)}>
      <Row align="flex-start">
        <TextField control={control} name="make" label="Make" autoCorrect={false} isFlexible />
        <TextField control={control} name="model" label="Model" autoCorrect={false} isFlexible />
      </Row>
      <TextField
        control={control}
        name="serial"
        label="Serial number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="firmware"
        label="Firmware"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </CollapsibleCard>
  );
}

export function LoggerSection({form: {control}}: SectionProps): ReactElement {
  const [type, offlineTimeoutMin] = useWatch({control, name: ['type', 'offlineTimeoutMin']});
  const timeoutDescription = describeOfflineTimeout(offlineTimeoutMin);
  return (
    <CollapsibleCard title="How it reports" summary={timeoutDescription} icon="sensors" tone="info">
      <SelectField
        control={control}
        name="offlineTimeoutMin"
        label="How often it sends"
        options={listReportingOptions(offlineTimeoutMin)}
      />
      <SelectField
        control={control}
        name="counterKind"
        label="Its energy reading is"
        hint="If it sends only power, Fieldwatt works out the energy."
        options={COUNTER_KIND_OPTIONS}
      />
      {canHaveNightStandby(type) && (
        <SwitchField
          control={control}
          name="isNightStandbyEnabled"
          label="Switches off at night"
          description="No offline alert from dusk until an hour after sunrise."
        />
      )}
    </CollapsibleCard>
  );
}
