import {useState, type ReactElement} from 'react';

import type {CommandInput} from 'domain/commands';
import {importCommands} from 'domain/commands/imports';
import {getLocalDate} from 'domain/time';
import {
  ChipGroup,
  FieldFrame,
  FormFooter,
  Notice,
  Screen,
  SegmentedField,
  SelectField,
} from 'src/components/common';
import {DateRangeFields} from 'src/components/history/DateRangeFields';
import {SiteAssetsLoader, type SiteAssets} from 'src/components/history/SiteAssetsLoader';
import {useDevice} from 'src/device';
import {useCommand} from 'src/hooks/useCommand';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import type {RootScreenProps} from 'src/routes/types';

import {
  CONTENT_HINTS,
  CONTENT_OPTIONS,
  findPeriod,
  getPeriodDates,
  listScopeOptions,
  PERIOD_OPTIONS,
  type ExportPeriod,
} from './viewModel';

const TITLE = 'Export as CSV';
/** One file, which each export replaces. */
const DOWNLOAD_PATH = 'exports/export.csv';

export function ExportReadingsScreen({route}: RootScreenProps<'ExportReadings'>): ReactElement {
  return (
    <SiteAssetsLoader title={TITLE} siteId={route.params.siteId}>
      {data => <ExportForm {...data} assetId={route.params.assetId ?? null} />}
    </SiteAssetsLoader>
  );
}

function ExportForm({site, assets, assetId}: SiteAssets & {assetId: string | null}): ReactElement {
  const {clock, files, sharing} = useDevice();
  const {utcOffsets} = site;
  const [now] = useState(() => clock.now());
  const exportCommand = useCommand('exportReadings');
  const values: CommandInput<'exportReadings'> = {
    siteId: site.id,
    assetId,
    content: 'daily',
    ...getPeriodDates('last_30_days', utcOffsets, now),
  };
  const {form, submitForm} = useSettingsForm({
    schema: importCommands.exportReadings.schema,
    values,
    async onSave(input) {
      const {url, fileName} = await exportCommand.mutateAsync(input);
      const uri = files.getUri('cache', DOWNLOAD_PATH);
      await files.download(url, uri);
      await sharing.shareFile({uri, name: fileName, contentType: 'text/csv'});
    },
  });
  const {control} = form;
  const input = form.watch();

  function choosePeriod(period: ExportPeriod): void {
    const {firstDate, lastDate} = getPeriodDates(period, utcOffsets, now);
    form.setValue('firstDate', firstDate, {shouldDirty: true});
    form.setValue('lastDate', lastDate, {shouldDirty: true, shouldValidate: true});
  }

  return (
    <Screen
      title={TITLE}
      subtitle={site.name}
      footer={<FormFooter control={control} label="Share the file" onSubmit={submitForm} />}>
      <SelectField control={control} name="assetId" label="Readings of" options={listScopeOptions(assets)} />
      <SegmentedField
        control={control}
        name="content"
        label="Contents"
        hint={CONTENT_HINTS[input.content]}
        options={CONTENT_OPTIONS}
      />
      <FieldFrame label="Period">
        <ChipGroup
          options={PERIOD_OPTIONS}
          value={findPeriod(input, utcOffsets, now)}
          onChange={choosePeriod}
        />
      </FieldFrame>
      <DateRangeFields control={control} today={getLocalDate(utcOffsets, now)} />
      <Notice
        tone="neutral"
        message="Days and times are the site’s. The file opens in any spreadsheet, and can be imported again."
      />
    </Screen>
  );
}
