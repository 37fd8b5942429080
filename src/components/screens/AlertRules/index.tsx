import type {ReactElement} from 'react';

import type {AlertRule} from 'domain/alerts/rule';
import type {Asset} from 'domain/assets/types';
import {formatDuration} from 'domain/format/dates';
import {MINUTE_MS} from 'domain/time';
import {
  Button,
  Card,
  DataBoundary,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  SectionLabel,
  SkeletonList,
} from 'src/components/common';
import {useAlertRules} from 'src/hooks/useAlerts';
import {useAsset} from 'src/hooks/useAssets';
import {useIsManager} from 'src/hooks/useIsManager';
import type {RootScreenProps} from 'src/routes/types';

import {RuleCard} from './RuleCard';

/** Built-in rules first, then by age. */
function compareRules(a: AlertRule, b: AlertRule): number {
  return (
    Number(a.builtInKind === null) - Number(b.builtInKind === null) ||
    a.createdAt - b.createdAt ||
    a.id.localeCompare(b.id)
  );
}

function FixedAlertsSection({asset}: {asset: Asset}): ReactElement {
  const timeout = formatDuration(asset.offlineTimeoutMin * MINUTE_MS);
  return (
    <>
      <SectionLabel>Always on</SectionLabel>
      <Card padding="rows">
        <ListRow
          icon="error-outline"
          tone="fault"
          title="Fault code"
          subtitle="A critical alert when the asset reports a fault"
        />
        <ListRow
          icon="sensors-off"
          tone="warning"
          title="Offline"
          subtitle={`A warning after ${timeout} without a reading${asset.isNightStandbyEnabled ? ', except at night' : ''}`}
        />
      </Card>
    </>
  );
}

export function AlertRulesScreen({navigation, route}: RootScreenProps<'AlertRules'>): ReactElement {
  const {assetId} = route.params;
  const asset = useAsset(assetId).data;
  const source = useAlertRules(assetId);
  const isManager = useIsManager();
  const openEditor = (ruleId?: string): void => navigation.navigate('AlertRuleEdit', {assetId, ruleId});

  return (
    <Screen
      title="Alert rules"
      subtitle={asset?.name}
      footer={isManager && asset && <Button label="Add rule" icon="add" onPress={() => openEditor()} />}>
      <DataBoundary
        skeleton={<SkeletonList rowCount={2} hasBadge />}
        source={{...source, data: asset === null ? null : source.data}}
        missing={{message: 'This asset has been deleted.'}}>
        {rules => (
          <>
            {!isManager && (
              <Notice tone="neutral" icon="lock-outline" message="Only managers can change rules." />
            )}
            {rules.length === 0 && (
              <Card>
                <EmptyState
                  icon="tune"
                  title="No rules yet"
                  message="A rule raises an alert when a reading, such as temperature, passes a limit."
                  isCompact
                />
              </Card>
            )}
            {[...rules].sort(compareRules).map(rule => (
              <RuleCard
                key={rule.id}
                rule={rule}
                onEdit={isManager ? () => openEditor(rule.id) : undefined}
              />
            ))}
            {asset && asset.sourceId !== '' && <FixedAlertsSection asset={asset} />}
          </>
        )}
      </DataBoundary>
    </Screen>
  );
}
