import {useState, type ReactElement} from 'react';

import type {CommandInput} from 'domain/commands';
import {REPORT_KIND_LABELS} from 'domain/reports/labels';
import {PERIOD_PRESETS, type PeriodPreset} from 'domain/reports/periods';
import {EARLIEST_REPORT_DATE, reportRequestSchema} from 'domain/reports/schemas';
import type {Site} from 'domain/sites/types';
import {getLocalDate, type IsoDate} from 'domain/time';
import {
  Card,
  ChipGroup,
  DateTimeField,
  FieldFrame,
  FormFooter,
  FormLoader,
  ListRow,
  Screen,
  SelectField,
} from 'src/components/common';
import {REPORT_APPEARANCE} from 'src/components/reports/reportLabels';
import {useDevice} from 'src/device';
import {useCommand} from 'src/hooks/useCommand';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {useSites} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {getPresetPeriod, listSubjectOptions, PRESET_OPTIONS, REPORT_CONTENTS} from './viewModel';

const TITLE = 'New report';

function ReportForm({
  sites,
  navigation,
  route,
}: RootScreenProps<'ReportCreate'> & {sites: Site[]}): ReactElement {
  const {clock} = useDevice();
  const phoneUtcOffsets = usePhoneUtcOffsets();
  const {mutateAsync} = useCommand('createReport');
  const getToday = (siteId: string | null): IsoDate =>
    getLocalDate(sites.find(({id}) => id === siteId)?.utcOffsets ?? phoneUtcOffsets, clock.now());
  const [initialValues] = useState((): CommandInput<'createReport'> => {
    const siteId = route.params.siteId ?? (sites.length === 1 ? sites[0].id : null);
    return {siteId, ...getPresetPeriod('last_month', getToday(siteId))};
  });
  const {form, submitForm} = useSettingsForm({
    schema: reportRequestSchema,
    values: initialValues,
    onSave: async input => navigation.replace('Report', await mutateAsync(input)),
  });
  const request = form.watch();
  const today = getToday(request.siteId);
  const kind = request.siteId === null ? 'portfolio' : 'site';
  const dateProps = {
    control: form.control,
    mode: 'date',
    minimumDate: EARLIEST_REPORT_DATE,
    maximumDate: today,
  } as const;

  const selectedPreset = PERIOD_PRESETS.find(preset => {
    const {periodStart, periodEnd} = getPresetPeriod(preset, today);
    return periodStart === request.periodStart && periodEnd === request.periodEnd;
  });

  function choosePreset(preset: PeriodPreset): void {
    const {periodStart, periodEnd} = getPresetPeriod(preset, today);
    form.setValue('periodStart', periodStart);
    form.setValue('periodEnd', periodEnd);
    form.clearErrors();
  }

  return (
    <Screen
      title={TITLE}
      footer={<FormFooter control={form.control} label="Generate report" onSubmit={submitForm} />}>
      <SelectField control={form.control} name="siteId" label="Site" options={listSubjectOptions(sites)} />
      <FieldFrame label="Period">
        <ChipGroup
          options={PRESET_OPTIONS}
          value={selectedPreset}
          onChange={preset => preset && choosePreset(preset)}
        />
      </FieldFrame>
      <DateTimeField {...dateProps} name="periodStart" label="First day" />
      <DateTimeField {...dateProps} name="periodEnd" label="Last day" hint="Any days, up to a year." />
      <Card padding="rows">
        <ListRow
          {...REPORT_APPEARANCE[kind]}
          title={REPORT_KIND_LABELS[kind]}
          subtitle={REPORT_CONTENTS[kind]}
        />
      </Card>
    </Screen>
  );
}

export function ReportCreateScreen(props: RootScreenProps<'ReportCreate'>): ReactElement {
  return (
    <FormLoader title={TITLE} source={useSites()}>
      {sites => <ReportForm {...props} sites={sites} />}
    </FormLoader>
  );
}
