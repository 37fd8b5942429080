import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineSecret, defineString} from 'firebase-functions/params';

import {parseAppDownloadUrl} from './appDownloadUrl';
import type {ServerContext} from './context';
import {createFunctions} from './createFunctions';
import {SiteCache} from './ingest/siteCache';
import {createSmtpMailer} from './mail/mailer';
import {FirestoreMediaStore} from './media/firestoreMediaStore';
import {MediaUrlSigner} from './media/urlSigner';
import {InboxPushService} from './notifications/inboxPushService';

const region = defineString('REGION', {description: 'The region of the functions, such as europe-west1'});
const functionsUrl = defineString('FUNCTIONS_URL', {
  description: 'https://<region>-<project>.cloudfunctions.net',
});
const mailSender = defineString('MAIL_SENDER', {description: 'The address that e-mail is sent from'});
const smtpUrl = defineSecret('SMTP_URL');
const mediaUrlSecret = defineSecret('MEDIA_URL_SECRET');

function requireValue(parameter: {name: string; value(): string}): string {
  const value = parameter.value();
  if (value === '') {
    throw new Error(`Parameter ${parameter.name} is not set`);
  }
  return value;
}

function createContext(): ServerContext {
  const app = initializeApp();
  const clock = {now: Date.now};
  const firestore = getFirestore(app);
  const mediaUrlSigner = new MediaUrlSigner(requireValue(functionsUrl), requireValue(mediaUrlSecret), clock);
  return {
    // Not a parameter: a non-interactive deployment fails on an unset parameter, even one with a default.
    appDownloadUrl: parseAppDownloadUrl(process.env.APP_DOWNLOAD_URL),
    auth: getAuth(app),
    clock,
    firestore,
    functionsUrl: requireValue(functionsUrl),
    mailer: createSmtpMailer(requireValue(smtpUrl), requireValue(mailSender)),
    mediaStore: new FirestoreMediaStore(firestore, mediaUrlSigner),
    mediaUrlSigner,
    pushService: new InboxPushService(firestore, clock),
    siteCache: new SiteCache(),
  };
}

setGlobalOptions({region, secrets: [mediaUrlSecret, smtpUrl]});

module.exports = createFunctions(createContext);
