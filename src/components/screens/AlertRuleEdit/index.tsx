import {useMemo, type ReactElement} from 'react';

import {FormLoader} from 'src/components/common';
import {useAlertRules} from 'src/hooks/useAlerts';
import {useAsset} from 'src/hooks/useAssets';
import type {RootScreenProps} from 'src/routes/types';

import {RuleForm} from './components/RuleForm';

export function AlertRuleEditScreen({route}: RootScreenProps<'AlertRuleEdit'>): ReactElement {
  const {assetId, ruleId} = route.params;
  const assetSource = useAsset(assetId);
  const rulesSource = useAlertRules(assetId);
  const asset = assetSource.data;
  const rules = rulesSource.data;
  const data = useMemo(() => {
    const rule = rules?.find(({id}) => id === ruleId) ?? null;
    const isRuleDeleted = ruleId !== undefined && rule === null;
    return asset && rules && (isRuleDeleted ? null : {asset, rule});
  }, [asset, rules, ruleId]);

  return (
    <FormLoader title="Alert rule" source={{...(asset ? rulesSource : assetSource), data}}>
      {formProps => <RuleForm {...formProps} />}
    </FormLoader>
  );
}
