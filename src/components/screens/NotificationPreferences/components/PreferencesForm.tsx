import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {
  notificationSettingsSchema,
  type NotificationPreferences,
  type NotificationSettings,
} from 'domain/notifications/preferences';
import {SEVERITY_OPTIONS} from 'src/components/alerts/appearance';
import {
  Card,
  DateTimeField,
  FormFooter,
  Row,
  Screen,
  SectionLabel,
  SelectField,
  showToast,
  SwitchField,
  SwitchRow,
  Text,
  useDiscardPrompt,
} from 'src/components/common';
import {useSaveNotificationSettings} from 'src/hooks/useNotificationPreferences';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {usePermission} from 'src/hooks/usePermission';
import {useSettingsForm} from 'src/hooks/useSettingsForm';
import {SEVERITY_APPEARANCE} from 'src/theme';

import {DEFAULT_QUIET_HOURS, EMAIL_OPTIONS, SEVERITY_DESCRIPTIONS} from '../viewModel';
import {PermissionSection} from './PermissionSection';
import {TestAlertButton} from './TestAlertButton';

export function PreferencesForm({preferences}: {preferences: NotificationPreferences}): ReactElement {
  const navigation = useNavigation();
  const {member} = useOrganisation();
  const permission = usePermission('notifications');
  const saveSettings = useSaveNotificationSettings();
  const {form, submitForm} = useSettingsForm({
    schema: notificationSettingsSchema,
    values: notificationSettingsSchema.cast(preferences, {stripUnknown: true}),
    onSave: savePreferences,
  });
  const {control} = form;
  const {discardPrompt, allowLeaving} = useDiscardPrompt(form.formState.isDirty);
  const hasQuietHours = useWatch({control, name: 'quietStart'}) !== null;

  async function savePreferences(settings: NotificationSettings): Promise<void> {
    await saveSettings(settings);
    allowLeaving();
    showToast('Preferences saved');
    navigation.goBack();
  }

  function switchQuietHours(isOn: boolean): void {
    for (const name of ['quietStart', 'quietEnd'] as const) {
      form.setValue(name, isOn ? DEFAULT_QUIET_HOURS[name] : null, {shouldDirty: true});
    }
    form.clearErrors('quietEnd');
  }

  return (
    <Screen
      title="Notifications"
      subtitle="For all your organisations"
      footer={<FormFooter control={control} label="Save preferences" onSubmit={submitForm} />}>
      <PermissionSection permission={permission} />
      <SectionLabel>Tell me about</SectionLabel>
      <Card padding="rows">
        {SEVERITY_OPTIONS.map(({value, label}) => (
          <SwitchField
            key={value}
            control={control}
            name={value}
            label={label}
            description={SEVERITY_DESCRIPTIONS[value]}
            {...SEVERITY_APPEARANCE[value]}
          />
        ))}
      </Card>
      <SelectField
        control={control}
        name="minEmailSeverity"
        label="Also by e-mail"
        hint={`Sent to ${member.email}. While Fieldwatt is closed, only e-mail reaches you.`}
        options={EMAIL_OPTIONS}
      />
      <Card padding="rows">
        <SwitchRow
          icon="bedtime"
          tone="hydro"
          label="Quiet hours"
          description="Only critical alerts get through"
          value={hasQuietHours}
          onChange={switchQuietHours}
        />
      </Card>
      {hasQuietHours && (
        <>
          <Row align="flex-start">
            <DateTimeField control={control} name="quietStart" label="From" mode="time" isFlexible />
            <DateTimeField control={control} name="quietEnd" label="Until" mode="time" isFlexible />
          </Row>
          <Text variant="caption" color="secondary">
            In this phone’s time zone. Alerts that are still open are sent when quiet hours end.
          </Text>
        </>
      )}
      <TestAlertButton permission={permission} />
      {discardPrompt}
    </Screen>
  );
}
