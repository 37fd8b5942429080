import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import type {ServerClock} from 'functions/src/context';

import type {ReceivedMail} from './types';

export interface SmtpInbox {
  /** `host:port` */
  address: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** While true, the server refuses every recipient with a temporary error. */
  isRefusing: boolean;
  /** How long the server takes to answer for each recipient. */
  delayMs: number;
  stop(): Promise<void>;
}

function getMailContent(mail: ParsedMail): Omit<ReceivedMail, 'id' | 'receivedAt' | 'to'> {
  return {
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    headers: Object.fromEntries(
      mail.headerLines.map(({key, line}) => [key, line.slice(key.length + 1).trim()]),
    ),
    attachments: mail.attachments.map(({filename = '', size}) => ({filename, sizeBytes: size})),
  };
}

/** Starts an SMTP server that keeps every message and forwards none. Port 0 selects a free port. */
export async function startSmtpInbox(clock: ServerClock, host: string, port: number): Promise<SmtpInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, callback) {
      const refusal = Object.assign(new Error('Mailbox unavailable'), {responseCode: 451});
      setTimeout(callback, inbox.delayMs, inbox.isRefusing ? refusal : null);
    },
    onData(stream, {envelope}, callback) {
      simpleParser(stream).then(mail => {
        const to = envelope.rcptTo.map(({address}) => address);
        inbox.mails.push({id: randomUUID(), receivedAt: clock.now(), to, ...getMailContent(mail)});
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.warn(`SMTP server: ${error.message}`));
  await once(server.listen(port, host), 'listening');
  const inbox: SmtpInbox = {
    address: `${host}:${(server.server.address() as AddressInfo).port}`,
    mails: [],
    isRefusing: false,
    delayMs: 0,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
  return inbox;
}
