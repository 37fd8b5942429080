import {object} from 'yup';

import {MANAGER_ROLES} from 'domain/members/types';
import {reportRecipientsSchema, reportRequestSchema} from 'domain/reports/schemas';

import {defineCommand, documentIdSchema} from './definition';

const reportSchema = object({reportId: documentIdSchema});

export const reportCommands = {
  createReport: defineCommand<{reportId: string}>()(MANAGER_ROLES, reportRequestSchema),
  createServiceRecord: defineCommand<{reportId: string}>()(
    MANAGER_ROLES,
    object({assetId: documentIdSchema}),
  ),
  /** Queues a failed or outdated report again. */
  regenerateReport: defineCommand()(MANAGER_ROLES, reportSchema),
  deleteReport: defineCommand()(MANAGER_ROLES, reportSchema),
  saveReportRecipients: defineCommand()(
    MANAGER_ROLES,
    reportRecipientsSchema.shape({siteId: documentIdSchema}),
  ),
};
