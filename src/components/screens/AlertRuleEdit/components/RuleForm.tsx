import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import type {AlertRule} from 'domain/alerts/rule';
import {alertRuleSettingsSchema} from 'domain/alerts/schemas';
import type {AlertRuleSettings} from 'domain/alerts/types';
import type {Asset} from 'domain/assets/types';
import {METRIC_LABELS} from 'domain/format/labels';
import {SEVERITY_OPTIONS} from 'src/components/alerts/appearance';
import {getRuleName} from 'src/components/alerts/ruleNames';
import {
  Card,
  DeleteAction,
  FormFooter,
  Notice,
  NumberField,
  Row,
  Screen,
  SegmentedField,
  SelectField,
  showToast,
  SwitchField,
  useDiscardPrompt,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {createId} from 'src/utils/ids';

import {createRuleValues, listMetricOptions, listOperatorOptions, type RuleValues} from '../viewModel';
import {RuleSummary} from './RuleSummary';

/** `rule` is null for a new rule. */
export function RuleForm({asset, rule}: {asset: Asset; rule: AlertRule | null}): ReactElement {
  const navigation = useNavigation();
  const [ruleId] = useState(() => rule?.id ?? createId());
  const [newValues] = useState(() => createRuleValues(asset));
  const saveCommand = useCommand('saveAlertRule');
  const deleteCommand = useCommand('deleteAlertRule');
  const {form, submitForm} = useSettingsForm<RuleValues, AlertRuleSettings>({
    schema: alertRuleSettingsSchema,
    values: rule ? alertRuleSettingsSchema.cast(rule, {stripUnknown: true}) : newValues,
    onSave: settings =>
      finishEditing(saveCommand.mutateAsync({...settings, ruleId, assetId: asset.id}), 'Rule saved'),
  });
  const {control, setValue} = form;
  const {discardPrompt, allowLeaving} = useDiscardPrompt(form.formState.isDirty);
  const [metric, operator] = useWatch({control, name: ['metric', 'operator']});
  const isBuiltIn = Boolean(rule?.builtInKind);
  const isDeviation = operator === 'deviation_pct';
  const hasOpenAlert = asset.unresolvedAlerts.some(({key}) => key === ruleId);

  // Only power has an expectation to fall short of.
  useEffect(() => {
    if (isDeviation && metric !== 'power_kw') {
      setValue('operator', 'gt', {shouldDirty: true});
    }
  }, [isDeviation, metric, setValue]);

  async function finishEditing(command: Promise<unknown>, message: string): Promise<void> {
    await command;
    allowLeaving();
    showToast(message);
    navigation.goBack();
  }

  return (
    <Screen
      title={rule ? getRuleName(rule) : 'New rule'}
      subtitle={asset.name}
      footer={<FormFooter control={control} label="Save rule" onSubmit={submitForm} />}>
      <RuleSummary assetId={asset.id} control={control} />
      {!isBuiltIn && (
        <>
          <SelectField control={control} name="metric" label="Watch" options={listMetricOptions(asset)} />
          <SegmentedField
            control={control}
            name="operator"
            label="Condition"
            options={listOperatorOptions(metric)}
          />
        </>
      )}
      <Row align="flex-start">
        {operator !== 'no_output' && (
          <NumberField
            control={control}
            name="threshold"
            label={isDeviation ? 'Below expected by' : 'Limit'}
            unit={isDeviation ? '%' : METRIC_LABELS[metric].unit}
            allowsNegative={!isDeviation}
            isFlexible
          />
        )}
        <NumberField
          control={control}
          name="durationMin"
          label="For at least"
          unit="min"
          isInteger
          isFlexible
        />
      </Row>
      <SegmentedField
        control={control}
        name="severity"
        label="Severity"
        hint="Critical alerts reach people during their quiet hours too."
        options={SEVERITY_OPTIONS}
      />
      <Card padding="rows">
        <SwitchField control={control} name="enabled" label="Rule is on" />
      </Card>
      {hasOpenAlert && (
        <Notice message="Changing this rule closes its open alert and starts the time again." />
      )}
      {rule && !isBuiltIn && (
        <DeleteAction
          label="Delete rule"
          title="Delete this rule?"
          removedItems={[hasOpenAlert ? 'The rule; its open alert is closed' : 'The rule']}
          keptItems={['The alerts it has raised, with their notes']}
          confirmLabel="Delete"
          onDelete={() => finishEditing(deleteCommand.mutateAsync({ruleId}), 'Rule deleted')}
        />
      )}
      {discardPrompt}
    </Screen>
  );
}
