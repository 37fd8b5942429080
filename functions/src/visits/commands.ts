import {CommandError} from 'domain/commands/commandError';
import type {visitCommands} from 'domain/commands/visits';
import {recordTrackingLoss} from 'domain/visits/review';
import {MAX_PLANNED_DURATION_MS, OVERDUE_DELAY_MS} from 'domain/visits/limits';
import {getSiteCollection} from 'functions/src/collections';
import type {CommandHandlers} from 'functions/src/commands/handler';
import {generateQrCode} from 'functions/src/sites/buildSite';
import {readSite} from 'functions/src/sites/readSite';
import {runSiteChange} from 'functions/src/sites/runSiteChange';

import {getVisitCollection} from './collections';
import {writeVisitReview} from './reviewVisits';

export const visitCommandHandlers: CommandHandlers<typeof visitCommands> = {
  reportTrackingLost: (context, {visitId, lastFixAt}) =>
    runSiteChange(context, async transaction => {
      const {firestore, clock, orgId, member} = context;
      const visit = (await transaction.get(getVisitCollection(firestore, orgId).doc(visitId))).data();
      if (visit?.userId !== member.userId) {
        throw new CommandError('not-found', 'This isn’t one of your visits.');
      }
      const elapsedMs = lastFixAt - visit.checkInAt;
      if (elapsedMs < 0 || elapsedMs > MAX_PLANNED_DURATION_MS + OVERDUE_DELAY_MS) {
        throw new CommandError('invalid-argument', 'That time is outside the visit.', 'lastFixAt');
      }
      await writeVisitReview(context, transaction, visit, recordTrackingLoss(visit, lastFixAt, clock.now()));
      return visit.siteId;
    }),

  replaceSiteQrCode: (context, {siteId}) =>
    context.runOnce(async transaction => {
      await readSite(context, transaction, siteId);
      transaction.update(getSiteCollection(context.firestore, context.orgId).doc(siteId), {
        qrCode: generateQrCode(),
      });
      return null;
    }),
};
