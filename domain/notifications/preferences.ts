import {boolean, object, string, type ObjectSchema} from 'yup';

import {SEVERITIES, type Severity} from 'domain/alerts/types';

export const NOTIFICATION_CHANNELS = ['push', 'email'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** What a user enters in Notification Preferences. A severity that is false is off on every channel. */
export interface NotificationSettings extends Record<Severity, boolean> {
  /** The lowest severity that is also e-mailed; null for no e-mail. */
  minEmailSeverity: Severity | null;
  /** `HH:mm` in the user's zone; both are null without quiet hours. */
  quietStart: string | null;
  quietEnd: string | null;
}

/** `users/{userId}`, which applies to all the user's organisations. A field that is absent has its default. */
export interface NotificationPreferences extends NotificationSettings {
  /** The IANA zone of the phone that the user last used. */
  timezone: string;
  /** Written by `PushService.registerToken`. */
  pushToken: string | null;
}

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  info: true,
  warning: true,
  critical: true,
  minEmailSeverity: 'warning',
  quietStart: null,
  quietEnd: null,
  timezone: 'UTC',
  pushToken: null,
};

const timeOfDaySchema = string()
  .defined()
  .nullable()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const notificationSettingsSchema: ObjectSchema<NotificationSettings> = object({
  info: boolean().required(),
  warning: boolean().required(),
  critical: boolean().required(),
  minEmailSeverity: string().oneOf(SEVERITIES).defined().nullable(),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema.test(
    'not-empty',
    'Choose an end that differs from the start.',
    (quietEnd, {parent}) => quietEnd === null || quietEnd !== parent.quietStart,
  ),
});

export function isChannelEnabled(
  settings: NotificationSettings,
  channel: NotificationChannel,
  severity: Severity,
): boolean {
  const {minEmailSeverity} = settings;
  const isEmailed =
    minEmailSeverity !== null && SEVERITIES.indexOf(severity) >= SEVERITIES.indexOf(minEmailSeverity);
  return settings[severity] && (channel === 'push' || isEmailed);
}
