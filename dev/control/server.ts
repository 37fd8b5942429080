import {once} from 'node:events';

import express, {type ErrorRequestHandler, type Router} from 'express';

import {getPort} from 'dev/endpoints';
import type {DevEnvironment} from 'dev/environment';
import {PushLog} from 'dev/functions/pushLog';
import {SharedClock} from 'dev/functions/sharedClock';

import {createPushRoutes} from './pushRoutes';
import {startSmtpInbox} from './smtpInbox';

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(500).type('text').send(error.message);
};

/** Starts the SMTP server and the HTTP server for the clock, e-mails, pushes and the routes of `router`. */
export async function startControlServer(environment: DevEnvironment, router: Router): Promise<void> {
  const clock = new SharedClock(environment.dataDirectory);
  const inbox = await startSmtpInbox(clock, environment.host, getPort(environment, 'smtp'));
  const server = express()
    .use(express.json())
    .get('/control/clock', (_request, response) => response.json(clock.getState()))
    .get('/control/mails', (_request, response) => response.json(inbox.mails))
    .get('/control/mails/:id', (request, response) => {
      const mail = inbox.mails.find(({id}) => id === request.params.id);
      response.status(mail ? 200 : 404).send(mail?.html);
    })
    .delete('/control/mails', (_request, response) => response.json(inbox.mails.splice(0)))
    .get('/control/mail-refusal', (_request, response) => response.json(inbox.isRefusing))
    .put('/control/mail-refusal', (request, response) => {
      inbox.isRefusing = request.body.isRefusing === true;
      response.json(null);
    })
    .use(createPushRoutes(new PushLog(environment.dataDirectory)))
    .use(router)
    .use(sendError)
    .listen(getPort(environment, 'control'), environment.host);
  await once(server, 'listening');
}
