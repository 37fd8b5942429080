import {FULL_COVERAGE_RATIO} from 'domain/energy/periods';
import {formatIsoDate} from 'domain/format/dates';
import {formatPercent} from 'domain/format/numbers';
import {getPagesUrl} from 'domain/publicPages/links';
import type {EpochMs} from 'domain/time';
import {renderMail, type MailContent} from 'functions/src/mail/layout';
import type {MailMessage} from 'functions/src/mail/mailer';
import type {Subscriber} from 'functions/src/publicPages/collections';
import {listPeriodFigures, summariseDates} from 'functions/src/publicPages/view/figures';
import {describeCoverage, formatFigure} from 'functions/src/publicPages/view/formatFigure';
import type {Figure, ViewInput} from 'functions/src/publicPages/view/types';

import {getPastWeek} from './updateSchedule';

export const CONFIRMATION_LIFETIME_HOURS = 48;

interface WeekView {
  figures: Figure[];
  coverageRatio: number | null;
}

function getSubscriptionUrl(
  functionsUrl: string,
  {token}: Subscriber,
  action: 'confirm' | 'unsubscribe',
): string {
  return `${getPagesUrl(functionsUrl)}/subscriptions/${token}/${action}`;
}

export function buildConfirmationMail(
  functionsUrl: string,
  siteName: string,
  subscriber: Subscriber,
): MailMessage {
  return {
    to: subscriber.email,
    subject: `Confirm your weekly update from ${siteName}`,
    ...renderMail({
      heading: 'One more step',
      paragraphs: [
        `Confirm that you’d like a short update from ${siteName} every Monday. The link works for ${CONFIRMATION_LIFETIME_HOURS} hours.`,
      ],
      action: {label: 'Review and confirm', url: getSubscriptionUrl(functionsUrl, subscriber, 'confirm')},
      footer:
        'If you didn’t ask for this, do nothing. You won’t get the updates, and your address will be deleted.',
    }),
  };
}

/** Weeks with missing readings are not compared. */
function compareWeeks(week: WeekView, previousWeek: WeekView): string | null {
  const [generatedKwh, previousKwh] = [week, previousWeek].map(({figures, coverageRatio}) =>
    (coverageRatio ?? 0) >= FULL_COVERAGE_RATIO ? figures.find(({id}) => id === 'generation')?.value : null,
  );
  if (!generatedKwh || !previousKwh) {
    return null;
  }
  const changePct = Math.round((generatedKwh / previousKwh - 1) * 100);
  return changePct === 0
    ? 'It generated about as much as the week before.'
    : `It generated ${formatPercent(Math.abs(changePct))} ${changePct > 0 ? 'more' : 'less'} than the week before.`;
}

/** Describes the week before `dueAt`, with the same allow-listed figures as the page's history. */
export function buildUpdateContent(input: ViewInput, dueAt: EpochMs, pageUrl: string): MailContent {
  const {name, utcOffsets} = input.data.site;
  const [week, previousWeek] = [1, 2].map(weekCount => {
    const dates = getPastWeek(utcOffsets, dueAt, weekCount);
    const energy = summariseDates(input.data, dates);
    return {...dates, figures: listPeriodFigures(input, energy), coverageRatio: energy.coverageRatio};
  });
  const dates = `${formatIsoDate(week.firstDate, 'D MMMM')} to ${formatIsoDate(week.lastDate, 'D MMMM YYYY')}`;
  return {
    heading: `Last week at ${name}`,
    paragraphs: [
      week.figures.length > 0
        ? `Here is how the site did from ${dates}.`
        : `There are no figures for ${dates}.`,
      compareWeeks(week, previousWeek),
      describeCoverage(week.coverageRatio, 'week'),
    ].filter(paragraph => paragraph !== null),
    figures: week.figures.map(figure => ({label: figure.label, value: formatFigure(figure)})),
    action: {label: 'See it live', url: pageUrl},
    footer: `You subscribed to weekly updates from ${name}.`,
  };
}

export function buildUpdateMail(
  functionsUrl: string,
  content: MailContent,
  subscriber: Subscriber,
): MailMessage {
  const unsubscribeUrl = getSubscriptionUrl(functionsUrl, subscriber, 'unsubscribe');
  return {
    to: subscriber.email,
    subject: content.heading,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    ...renderMail({...content, footerLink: {label: 'Unsubscribe', url: unsubscribeUrl}}),
  };
}
