import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';

import {alertRuleSettingsSchema} from 'domain/alerts/schemas';
import type {AlertRuleSettings} from 'domain/alerts/types';
import {describeRule} from 'domain/alerts/wording';
import {Card, Notice, Text} from 'src/components/common';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useRulePreview} from 'src/hooks/useRulePreview';

import {describePreview, type RuleValues} from '../viewModel';

function PreviewNotice({assetId, rule}: {assetId: string; rule: AlertRuleSettings}): ReactElement {
  const {severity, enabled, ...condition} = rule;
  const {data, isError, refetch} = useRulePreview({assetId, ...condition});
  if (data) {
    return <Notice icon="history" {...describePreview(data)} />;
  }
  return isError ? (
    <Notice
      tone="neutral"
      message="The rule couldn’t be tried on past readings."
      action={{label: 'Try again', onPress: refetch}}
    />
  ) : (
    <Notice tone="neutral" icon="history" message="Trying it on past readings…" />
  );
}

interface RuleSummaryProps {
  assetId: string;
  control: Control<RuleValues, unknown, AlertRuleSettings>;
}

/** The rule as a sentence, and how often it would have fired. */
export function RuleSummary({assetId, control}: RuleSummaryProps): ReactElement {
  const values: unknown = useWatch({control});
  const canReachServer = useOfflineReason() === null;
  return (
    <Card>
      {alertRuleSettingsSchema.isValidSync(values) ? (
        <>
          <Text variant="bodyLarge" weight="semibold">
            {describeRule(values)}
          </Text>
          {canReachServer && <PreviewNotice assetId={assetId} rule={values} />}
        </>
      ) : (
        <>
          <Text variant="bodyLarge" weight="semibold" color="secondary">
            Set a limit and a time to see the rule in plain words.
          </Text>
          <Notice tone="neutral" icon="history" message="It is then tried on past readings." />
        </>
      )}
    </Card>
  );
}
