import {FieldValue, type Transaction} from 'firebase-admin/firestore';

import type {Alert, AlertActor, AlertEvent} from 'domain/alerts/alert';
import {restartCondition} from 'domain/alerts/rule';
import type {alertCommands} from 'domain/commands/alerts';
import {CommandError} from 'domain/commands/commandError';
import {createAssetChange, removeAssetAlert, writeAssetChange} from 'functions/src/assets/assetUpdate';
import {getAssetCollection} from 'functions/src/collections';
import type {CommandHandlers, MemberCommandContext} from 'functions/src/commands/handler';
import {readRequired} from 'functions/src/commands/readRequired';
import {runSiteChange} from 'functions/src/sites/runSiteChange';

import {getAlertCollection} from './collections';
import {resolveAlert, type AlertOutcome} from './lifecycle';

function readAlert(
  {firestore, orgId}: MemberCommandContext,
  transaction: Transaction,
  alertId: string,
): Promise<Alert> {
  const ref = getAlertCollection(firestore, orgId).doc(alertId);
  return readRequired(transaction, ref, 'This alert no longer exists.');
}

function getActor({member: {userId, displayName}}: MemberCommandContext): AlertActor {
  return {userId, displayName};
}

async function resolveManually(
  context: MemberCommandContext,
  transaction: Transaction,
  alert: Alert,
  note: string | null,
): Promise<void> {
  const now = context.clock.now();
  const outcome: AlertOutcome = {resolution: 'manual', resolvedAt: now, actor: getActor(context), note};
  const assets = getAssetCollection(context.firestore, alert.orgId);
  const asset =
    alert.assetId === null ? undefined : (await transaction.get(assets.doc(alert.assetId))).data();
  if (asset === undefined) {
    resolveAlert(context, transaction, alert, outcome);
    return;
  }
  const change = createAssetChange({...asset, monitoring: restartCondition(asset.monitoring, alert, now)});
  removeAssetAlert(change, alert.key, outcome);
  writeAssetChange(context, transaction, change);
}

export const alertCommandHandlers: CommandHandlers<typeof alertCommands> = {
  acknowledgeAlert: (context, {alertId}) =>
    context.runOnce(async transaction => {
      const {state} = await readAlert(context, transaction, alertId);
      if (state === 'resolved') {
        throw new CommandError('failed-precondition', 'This alert has been resolved already.');
      }
      if (state === 'open') {
        const event: AlertEvent = {type: 'acknowledged', ts: context.clock.now(), actor: getActor(context)};
        transaction.update(getAlertCollection(context.firestore, context.orgId).doc(alertId), {
          state: 'acknowledged',
          ackBy: context.member.userId,
          events: FieldValue.arrayUnion(event),
        });
      }
      return null;
    }),

  resolveAlert: (context, {alertId, note}) =>
    runSiteChange(context, async transaction => {
      const alert = await readAlert(context, transaction, alertId);
      if (!alert.isResolved) {
        await resolveManually(context, transaction, alert, note || null);
      } else if (note !== '') {
        // A repair often clears the alert while its note is being written, and the note must not be lost.
        if (alert.note !== null) {
          throw new CommandError('failed-precondition', 'This alert has been resolved with another note.');
        }
        const event: AlertEvent = {type: 'noted', ts: context.clock.now(), actor: getActor(context)};
        transaction.update(getAlertCollection(context.firestore, context.orgId).doc(alertId), {
          note,
          events: FieldValue.arrayUnion(event),
        });
      }
      return alert.siteId;
    }),
};
