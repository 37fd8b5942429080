import {object, type InferType} from 'yup';

import {emailSchema} from 'domain/accounts/schemas';
import {reportRecipientsSchema} from 'domain/reports/schemas';

/** `newEmail` is an address that was typed and not yet added. Saving includes it, so that it is not lost. */
export const recipientFormSchema = reportRecipientsSchema.concat(
  object({newEmail: emailSchema.transform(text => text || null).nullable()}),
);

export type RecipientFormValues = InferType<typeof recipientFormSchema>;
