import {useState, type ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import type {PublicMetric, PublicPage} from 'domain/publicPages/types';
import type {Site} from 'domain/sites/types';
import {Card, ConfirmSheet, ListRow, Notice, SectionLabel, SwitchRow} from 'src/components/common';
import {useOfflineReason} from 'src/hooks/useOfflineReason';

import {usePageSettings} from '../usePageSettings';
import {buildMetricRows} from '../viewModel';
import {LinkSection} from './LinkSection';

export function PageSettings({site, page}: {site: Site; page: PublicPage | null}): ReactElement {
  const {settings, isSaving, saveChange} = usePageSettings(site.id, page);
  const offlineReason = useOfflineReason();
  const [isConfirmingConsumption, setIsConfirmingConsumption] = useState(false);
  const isLocked = isSaving || offlineReason !== null;

  function saveMetric(metric: PublicMetric, isSelected: boolean): void {
    const otherMetrics = settings.metrics.filter(other => other !== metric);
    saveChange({metrics: isSelected ? [...otherMetrics, metric] : otherMetrics});
  }

  return (
    <>
      <Card padding="rows">
        <SwitchRow
          label="Publish this site"
          description={
            settings.enabled
              ? 'Anyone with the link can see it, with no account'
              : 'Give your community a web page with live figures and history'
          }
          icon="public"
          tone="accent"
          value={settings.enabled}
          isDisabled={isLocked}
          onChange={enabled => saveChange({enabled})}
        />
        {page && (page.enabled || page.subscriberCount > 0) && (
          <ListRow
            icon="mail-outline"
            tone="info"
            title={
              page.subscriberCount === 0
                ? 'No subscribers yet'
                : formatCount(page.subscriberCount, 'subscriber')
            }
            subtitle={
              page.enabled
                ? 'Visitors can sign up for an e-mail every Monday'
                : 'Updates are paused while the page is off'
            }
          />
        )}
      </Card>
      {offlineReason && (
        <Notice tone="neutral" message="You can change these settings once you’re connected again." />
      )}
      {page?.enabled && <LinkSection slug={page.slug} />}
      <SectionLabel>What visitors see</SectionLabel>
      <Card padding="rows">
        {buildMetricRows(site, settings.metrics).map(({metric, isSelected, isRequired, ...row}) => (
          <SwitchRow
            key={metric}
            {...row}
            value={isSelected}
            isDisabled={isLocked || isRequired}
            onChange={value =>
              metric === 'consumption' && value ? setIsConfirmingConsumption(true) : saveMetric(metric, value)
            }
          />
        ))}
      </Card>
      <Notice
        tone="neutral"
        icon="lock-outline"
        message="Visitors also see the names of the site and its assets. They never see notes, access details, alerts, visits, money or the map."
      />
      <ConfirmSheet
        isVisible={isConfirmingConsumption}
        title="Show consumption?"
        message="Anyone with the link could tell when the building is empty, both now and on past days."
        confirmLabel="Show consumption"
        onClose={() => setIsConfirmingConsumption(false)}
        onConfirm={() => {
          setIsConfirmingConsumption(false);
          saveMetric('consumption', true);
        }}
      />
    </>
  );
}
