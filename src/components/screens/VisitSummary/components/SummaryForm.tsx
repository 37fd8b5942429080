import {yupResolver} from '@hookform/resolvers/yup';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';

import {visitSummarySchema} from 'domain/visits/schemas';
import type {Visit} from 'domain/visits/types';
import {Button, Card, ListRow, Screen, showToast, TextField, useDiscardPrompt} from 'src/components/common';
import {LogbookSection} from 'src/components/logbook/LogbookSection';
import {UnsentCheckInNotice} from 'src/components/visits/UnsentCheckInNotice';
import {useDevice} from 'src/device';
import {useSiteAssets} from 'src/hooks/useAssets';
import {useLogbook} from 'src/hooks/useLogbook';
import {useTrackerState, useVisitTracker} from 'src/hooks/useVisitTracker';

import {describeCheckOut, listAssetChoices} from '../viewModel';
import {AssetsField} from './AssetsField';
import {LinkedAlertCard} from './LinkedAlertCard';

export function SummaryForm({visit}: {visit: Visit}): ReactElement {
  const navigation = useNavigation();
  const {clock, connectivity} = useDevice();
  const tracker = useVisitTracker();
  const isSummaryDue = useTrackerState(({localVisits}) =>
    localVisits.some(local => local.visit.id === visit.id && local.isSummaryDue),
  );
  const assetChoices = listAssetChoices(useSiteAssets(visit.siteId).data ?? [], visit);
  const loggedAssetIds = useLogbook(visit.id).data?.flatMap(({assetId}) => assetId ?? []) ?? [];
  const [shouldResolveAlert, setShouldResolveAlert] = useState(false);
  const {control, formState, handleSubmit} = useForm({
    resolver: yupResolver(visitSummarySchema),
    defaultValues: {
      assetIds:
        visit.summarySavedAt === null ? [...new Set([...visit.assetIds, ...loggedAssetIds])] : visit.assetIds,
      workDone: visit.workDone,
    },
  });
  const assetIds = useController({control, name: 'assetIds'});
  const {discardPrompt, allowLeaving} = useDiscardPrompt(formState.isDirty);

  const saveSummary = handleSubmit(values => {
    const assets = assetChoices.filter(({id}) => values.assetIds.includes(id));
    const summary = {
      assetIds: assets.map(({id}) => id),
      assetNames: assets.map(({name}) => name),
      workDone: values.workDone,
      summarySavedAt: clock.now(),
    };
    tracker.saveSummary(visit, summary, shouldResolveAlert);
    showToast(connectivity.isOnline() ? 'Summary saved' : 'Summary saved. It’s sent when you have signal.');
    allowLeaving();
    if (isSummaryDue) {
      navigation.dispatch(StackActions.popTo('Site', {siteId: visit.siteId}));
    } else {
      navigation.goBack();
    }
  });

  function skipSummary(): void {
    tracker.closeSummary(visit.id);
    navigation.goBack();
  }

  return (
    <Screen
      title="Visit summary"
      subtitle={visit.siteName}
      footer={<Button label="Save summary" isBusy={formState.isSubmitting} onPress={saveSummary} />}>
      <UnsentCheckInNotice visit={visit} />
      <Card padding="rows">
        <ListRow {...describeCheckOut(visit)} />
      </Card>
      <TextField
        control={control}
        name="workDone"
        label="Work done"
        placeholder="What you found, and what you did"
        multiline
      />
      {assetChoices.length > 0 && (
        <AssetsField
          choices={assetChoices}
          value={assetIds.field.value}
          errorMessage={assetIds.fieldState.error?.message}
          onChange={assetIds.field.onChange}
        />
      )}
      {visit.alertId !== null && (
        <LinkedAlertCard
          alertId={visit.alertId}
          shouldResolve={shouldResolveAlert}
          onChange={setShouldResolveAlert}
        />
      )}
      {isSummaryDue && <Button label="Skip the summary" variant="text" isCompact onPress={skipSummary} />}
      <LogbookSection visit={visit} />
      {discardPrompt}
    </Screen>
  );
}
