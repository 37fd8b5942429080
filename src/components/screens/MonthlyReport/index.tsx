import {useMemo, type ReactElement} from 'react';

import {formatIsoDate} from 'domain/format/dates';
import {getMonthlyReportDate} from 'domain/reports/periods';
import type {ReportSchedule} from 'domain/reports/types';
import {
  Card,
  FormFooter,
  FormLoader,
  ListRow,
  Screen,
  showToast,
  SkeletonList,
  SkeletonSection,
  useDiscardPrompt,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useReportSchedule} from 'src/hooks/useReports';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';

import {ExternalRecipients} from './components/ExternalRecipients';
import {MemberRecipients} from './components/MemberRecipients';
import {recipientFormSchema, type RecipientFormValues} from './formValues';

const TITLE = 'Monthly report';
const SKELETON = (
  <>
    <SkeletonList rowCount={1} />
    <SkeletonSection />
  </>
);

function RecipientForm({schedule, onSaved}: {schedule: ReportSchedule; onSaved(): void}): ReactElement {
  const {id: siteId, monthStart} = schedule;
  const site = useSite(siteId).data;
  const {mutateAsync} = useCommand('saveReportRecipients');
  const {form, submitForm} = useSettingsForm({
    schema: recipientFormSchema,
    values: useMemo(
      (): RecipientFormValues => ({
        memberIds: schedule.memberIds,
        externalEmails: schedule.externalEmails,
        newEmail: '',
      }),
      [schedule],
    ),
    async onSave({memberIds, externalEmails, newEmail}) {
      await mutateAsync({
        siteId,
        memberIds,
        externalEmails: newEmail ? [...externalEmails, newEmail] : externalEmails,
      });
      showToast('Recipients saved');
      allowLeaving();
      onSaved();
    },
  });
  const {discardPrompt, allowLeaving} = useDiscardPrompt(form.formState.isDirty);
  return (
    <Screen
      title={TITLE}
      subtitle={site?.name}
      footer={<FormFooter control={form.control} label="Save recipients" onSubmit={submitForm} />}>
      <Card padding="rows">
        <ListRow
          icon="event-repeat"
          tone="accent"
          title={`Next on ${formatIsoDate(getMonthlyReportDate(monthStart), 'D MMMM')}`}
          subtitle={`It covers ${formatIsoDate(monthStart, 'MMMM YYYY')}. Every member can read it under Reports.`}
        />
      </Card>
      <MemberRecipients control={form.control} />
      <ExternalRecipients form={form} />
      {discardPrompt}
    </Screen>
  );
}

export function MonthlyReportScreen({navigation, route}: RootScreenProps<'MonthlyReport'>): ReactElement {
  return (
    <FormLoader title={TITLE} source={useReportSchedule(route.params.siteId)} skeleton={SKELETON}>
      {schedule => <RecipientForm schedule={schedule} onSaved={navigation.goBack} />}
    </FormLoader>
  );
}
