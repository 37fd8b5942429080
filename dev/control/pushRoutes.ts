import {Router} from 'express';
import {boolean, number, object} from 'yup';

import type {PushLog} from 'dev/functions/pushLog';

const behaviourSchema = object({delayMs: number().integer().min(0).max(60_000), isRefusing: boolean()});

/** The control routes behind the panel's pushes. */
export function createPushRoutes(log: PushLog): Router {
  return Router()
    .get('/control/push', (_request, response) => {
      response.json({behaviour: log.getBehaviour(), pushes: log.listPushes()});
    })
    .patch('/control/push', (request, response) => {
      log.setBehaviour(behaviourSchema.validateSync(request.body, {stripUnknown: true}));
      response.json(null);
    });
}
