import type {ServerContext} from 'functions/src/context';
import {createSmtpMailer} from 'functions/src/mail/mailer';
import {FirestoreMediaStore} from 'functions/src/media/firestoreMediaStore';

export interface StressContextOptions {
  /** `host:port` */
  smtpAddress: string;
  /** The development store on disk can be made to fail; the default is the production store. */
  usesDiskMediaStore?: boolean;
}

export function createStressContext(
  devContext: ServerContext,
  {smtpAddress, usesDiskMediaStore}: StressContextOptions,
): ServerContext {
  const {firestore, mediaStore, mediaUrlSigner} = devContext;
  return {
    ...devContext,
    mailer: createSmtpMailer(`smtp://${smtpAddress}`, 'no-reply@fieldwatt.test'),
    mediaStore: usesDiskMediaStore ? mediaStore : new FirestoreMediaStore(firestore, mediaUrlSigner),
  };
}
