import path from 'node:path';

import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';

import type {ServerClock, ServerContext} from 'functions/src/context';
import {SiteCache} from 'functions/src/ingest/siteCache';
import {createSmtpMailer} from 'functions/src/mail/mailer';
import {MediaUrlSigner} from 'functions/src/media/urlSigner';
import {InboxPushService} from 'functions/src/notifications/inboxPushService';

import {DiskMediaStore} from './diskMediaStore';
import {connectEmulatorFirestore} from './emulatorFirestore';
import {FakePushService} from './fakePushService';
import {PushLog} from './pushLog';

export interface DevContextOptions {
  app: App;
  clock: ServerClock;
  /** Where fakes keep their files. */
  dataDirectory: string;
  functionsUrl: string;
  /** `host:port` */
  smtpAddress: string;
}

/** Builds the context of the emulated functions, of the dev scripts and of every server test. */
export function createDevContext({
  app,
  clock,
  dataDirectory,
  functionsUrl,
  smtpAddress,
}: DevContextOptions): ServerContext {
  const firestore = connectEmulatorFirestore(app);
  const mediaUrlSigner = new MediaUrlSigner(functionsUrl, 'development-secret', clock);
  return {
    appDownloadUrl: 'https://fieldwatt.test/app',
    auth: getAuth(app),
    clock,
    firestore,
    functionsUrl,
    mailer: createSmtpMailer(`smtp://${smtpAddress}`, 'no-reply@fieldwatt.test'),
    mediaStore: new DiskMediaStore(path.join(dataDirectory, 'media'), mediaUrlSigner),
    mediaUrlSigner,
    pushService: new FakePushService(
      new InboxPushService(firestore, clock),
      new PushLog(dataDirectory),
      clock,
    ),
    siteCache: new SiteCache(),
  };
}
