import {array, object} from 'yup';

import {emailSchema} from 'domain/accounts/schemas';
import {documentIdSchema} from 'domain/commands/definition';
import {isoDateSchema} from 'domain/fieldSchemas';

import {countDays, MAX_PERIOD_DAY_COUNT} from './periods';

export const EARLIEST_REPORT_DATE = '2000-01-01';
export const MAX_EXTERNAL_EMAIL_COUNT = 20;
const MAX_MEMBER_RECIPIENT_COUNT = 200;

export const reportRequestSchema = object({
  /** Null asks for the portfolio report. */
  siteId: documentIdSchema.nullable().defined(),
  periodStart: isoDateSchema.test({
    name: 'earliest',
    message: 'Choose a date in 2000 or later.',
    skipAbsent: true,
    test: date => date >= EARLIEST_REPORT_DATE,
  }),
  periodEnd: isoDateSchema.test({
    name: 'length',
    skipAbsent: true,
    test(lastDate, {parent, createError}) {
      const dayCount = countDays({firstDate: parent.periodStart, lastDate});
      if (dayCount < 1) {
        return createError({message: 'The last day can’t be before the first.'});
      }
      return dayCount > MAX_PERIOD_DAY_COUNT
        ? createError({message: 'A report covers one year at most.'})
        : true;
    },
  }),
});

export const reportRecipientsSchema = object({
  memberIds: array(documentIdSchema)
    .required()
    .max(MAX_MEMBER_RECIPIENT_COUNT, `Choose at most ${MAX_MEMBER_RECIPIENT_COUNT} members.`),
  externalEmails: array(emailSchema)
    .required()
    .max(MAX_EXTERNAL_EMAIL_COUNT, `Add at most ${MAX_EXTERNAL_EMAIL_COUNT} outside addresses.`),
});
