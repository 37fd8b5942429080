import {useState, type ReactElement} from 'react';

import type {CommandInput} from 'domain/commands';
import {EARLIEST_REPORT_DATE, reportRequestSchema} from 'domain/reports/schemas';
import type {Site} from 'domain/sites/types';
import {getLocalDate, type IsoDate} from 'domain/time';
import {
  Card,
  DateTimeField,
  FormFooter,
  FormLoader,
  OptionRow,
  Screen,
  SectionLabel,
  SelectField,
} from 'src/components/common';
import {useDevice} from 'src/device';
import {useCommand} from 'src/hooks/useCommand';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {useSites} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {getPresetPeriod, listPeriodOptions, listSubjectOptions, type PeriodChoice} from './viewModel';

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
  const [choice, setChoice] = useState<PeriodChoice>('last_month');
  const [initialValues] = useState((): CommandInput<'createReport'> => {
    const siteId = route.params.siteId ?? (sites.length === 1 ? sites[0].id : null);
    return {siteId, ...getPresetPeriod('last_month', getToday(siteId))};
  });
  const {form, submitForm} = useSettingsForm({
    schema: reportRequestSchema,
    values: initialValues,
    onSave: async request => navigation.replace('Report', await mutateAsync(request)),
  });
  const today = getToday(form.watch('siteId'));
  const dateProps = {
    control: form.control,
    mode: 'date',
    minimumDate: EARLIEST_REPORT_DATE,
    maximumDate: today,
  } as const;

  const submitChoice = (): Promise<void> => {
    // A preset's dates follow the site's calendar, so they are settled only once the site is.
    if (choice !== 'custom') {
      const {periodStart, periodEnd} = getPresetPeriod(choice, today);
      form.setValue('periodStart', periodStart);
      form.setValue('periodEnd', periodEnd);
    }
    return submitForm();
  };

  return (
    <Screen
      title={TITLE}
      footer={<FormFooter control={form.control} label="Generate report" onSubmit={submitChoice} />}>
      <SelectField control={form.control} name="siteId" label="Site" options={listSubjectOptions(sites)} />
      <SectionLabel>Period</SectionLabel>
      {choice === 'custom' && (
        <>
          <DateTimeField {...dateProps} name="periodStart" label="First day" />
          <DateTimeField {...dateProps} name="periodEnd" label="Last day" />
        </>
      )}
      <Card padding="rows">
        {listPeriodOptions(today).map(option => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === choice}
            onPress={() => {
              setChoice(option.value);
              form.clearErrors();
            }}
          />
        ))}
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
