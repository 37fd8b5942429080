import type {Alert} from 'domain/alerts/alert';
import {describeAlertSubject, describeRule, SEVERITY_LABELS} from 'domain/alerts/wording';
import {formatDateTime, formatUtcOffset} from 'domain/format/dates';
import {formatEnergy} from 'domain/format/units';
import type {Member} from 'domain/members/types';
import {TEST_MESSAGE, type AlertMessage} from 'domain/notifications/message';
import {getUtcOffsetMin, type UtcOffsets} from 'domain/time';
import {renderMail} from 'functions/src/mail/layout';
import type {MailMessage} from 'functions/src/mail/mailer';

function describeReason({organisationName}: Member): string {
  return `You get this as a member of ${organisationName}. Choose what is e-mailed in Fieldwatt, under Settings, Notifications.`;
}

export function buildAlertMail(
  member: Member,
  {title, body}: AlertMessage,
  group: readonly Alert[],
  utcOffsets: UtcOffsets,
): MailMessage {
  const [alert] = group;
  const {severity, openedAt, rule, lostEnergyKwh} = alert;
  const isSingle = group.length === 1;
  const zone = formatUtcOffset(getUtcOffsetMin(utcOffsets, openedAt));
  const figures = [
    {label: 'Severity', value: SEVERITY_LABELS[severity]},
    {label: 'Opened', value: `${formatDateTime(utcOffsets, openedAt)} (${zone})`},
    isSingle ? null : {label: 'Assets', value: group.map(({assetName}) => assetName).join(', ')},
    lostEnergyKwh ? {label: 'Lost by then', value: formatEnergy(lostEnergyKwh)} : null,
    rule && {label: 'Rule', value: describeRule(rule)},
  ].filter(figure => figure !== null);
  return {
    to: member.email,
    subject: `${SEVERITY_LABELS[severity]}: ${title} (${isSingle ? describeAlertSubject(alert) : alert.siteName})`,
    ...renderMail({
      heading: title,
      paragraphs: [body, 'Open the Alerts tab in Fieldwatt for the details.'],
      figures,
      footer: describeReason(member),
    }),
  };
}

export function buildTestMail(member: Member): MailMessage {
  const {title, body} = TEST_MESSAGE;
  return {
    to: member.email,
    subject: `${title} from Fieldwatt`,
    ...renderMail({heading: title, paragraphs: [body], footer: describeReason(member)}),
  };
}
