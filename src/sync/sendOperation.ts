import type {Device} from 'src/device';
import type {Backend} from 'src/networking/backend';
import {sendCommand} from 'src/networking/commands';
import {toAppError} from 'src/networking/errors';
import {AppError} from 'src/utils/appError';

import {sendLogbookOperation} from './logbook/operations';
import type {Operation} from './operations';
import type {QueueItem} from './queueItem';
import type {SendItem} from './syncQueue';
import {sendVisitOperation} from './visits/operations';
import {VisitStorage} from './visits/visitStorage';

export interface SenderContext {
  backend: Backend;
  device: Device;
  userId: string;
  isAuthReachable(): boolean;
}

async function sendByKind(
  {backend, device, userId}: SenderContext,
  {id, orgId, operation}: QueueItem<Operation>,
  onProgress: (sentRatio: number) => void,
): Promise<void> {
  switch (operation.kind) {
    case 'command':
      await sendCommand(backend, {name: operation.name, input: operation.input, commandId: id, orgId});
      break;
    case 'logEntry':
    case 'mediaUpload':
    case 'mediaRemoval':
      await sendLogbookOperation({...backend, orgId}, device.files, operation, onProgress);
      break;
    case 'notebookEdit':
      await sendCommand(backend, {name: 'editNotebook', input: operation.edit, commandId: id, orgId});
      break;
    case 'visitCheckIn':
    case 'visitProgress':
    case 'visitSummary':
      await sendVisitOperation({...backend, orgId}, new VisitStorage(device.storage, userId), operation);
      break;
  }
}

/** Returns a sender that acts only while Firebase Auth has `userId` signed in. */
export function createOperationSender(context: SenderContext): SendItem<Operation> {
  const {auth} = context.backend;
  return async (item, onProgress) => {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== context.userId || !context.isAuthReachable()) {
      throw new AppError('offline');
    }
    await sendByKind(context, item, onProgress).catch(error => {
      throw toAppError(error);
    });
  };
}
