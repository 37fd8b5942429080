import {randomBytes, randomInt, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

import {Timestamp, type DocumentReference, type Firestore} from 'firebase-admin/firestore';

import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_VALIDITY_MIN} from 'domain/accounts/schemas';
import {CommandError} from 'domain/commands/commandError';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';
import type {PublicCommandContext} from 'functions/src/commands/handler';
import {hashText} from 'functions/src/hashText';
import {renderMail} from 'functions/src/mail/layout';
import type {MailMessage} from 'functions/src/mail/mailer';
import {sendOrRefuse} from 'functions/src/mail/sendOrRefuse';
import {consumeRateLimit, getCallerKey, type RateLimit} from 'functions/src/rateLimit';

/** `signInCodes/{hash of the address}`. A TTL policy on `expiresAt` deletes an unused one. */
interface SignInCode {
  salt: Buffer;
  codeHash: Buffer;
  failedAttemptCount: number;
  expiresAt: Timestamp;
}

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

const REQUESTS_PER_ADDRESS: RateLimit = {
  name: 'codeRequestsPerAddress',
  windows: [
    {maxCount: 5, durationMs: HOUR_MS},
    {maxCount: 10, durationMs: DAY_MS},
  ],
  message: 'Too many codes have been sent to this address.',
};

const REQUESTS_PER_CALLER: RateLimit = {
  name: 'codeRequestsPerCaller',
  windows: [{maxCount: 30, durationMs: HOUR_MS}],
  message: 'Too many codes have been requested from this network.',
};

const ATTEMPTS_PER_CALLER: RateLimit = {
  name: 'codeAttemptsPerCaller',
  windows: [{maxCount: 100, durationMs: HOUR_MS}],
  message: 'Too many codes have been tried from this network.',
};

export function getSignInCodeRef(firestore: Firestore, email: string): DocumentReference<SignInCode> {
  return firestore.collection('signInCodes').doc(hashText(email)) as DocumentReference<SignInCode>;
}

/** A slow hash, because a fast one over a million possible codes is reversed at once. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, HASH_BYTE_COUNT);
}

function createCodeMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Fieldwatt code',
    ...renderMail({
      heading: 'Your Fieldwatt code',
      paragraphs: [`Enter this code in the app. It works once, for ${SIGN_IN_CODE_VALIDITY_MIN} minutes.`],
      highlight: code,
      footer: 'Never share this code. If you didn’t ask for it, you can ignore this e-mail.',
    }),
  };
}

/** Replaces the address's code. It never looks the account up, so neither reply nor timing reveals one. */
export async function sendSignInCode(context: PublicCommandContext, email: string): Promise<void> {
  const {firestore, clock, mailer, ipAddress} = context;
  await consumeRateLimit(context, REQUESTS_PER_CALLER, getCallerKey(ipAddress));
  const addressRequest = await consumeRateLimit(context, REQUESTS_PER_ADDRESS, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT);
  const codeHash = await hashCode(code, salt);
  // The code is stored only once it is sent, so that a refunded request grants no attempts.
  try {
    await sendOrRefuse(
      mailer,
      createCodeMail(email, code),
      'The code couldn’t be e-mailed. Check the address and try again.',
    );
  } catch (error) {
    await addressRequest.refund();
    throw error;
  }
  await getSignInCodeRef(firestore, email).set({
    salt,
    codeHash,
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromMillis(clock.now() + SIGN_IN_CODE_VALIDITY_MIN * MINUTE_MS),
  });
}

/** Uses up the address's code, or throws a refusal. */
export async function consumeSignInCode(
  context: PublicCommandContext,
  email: string,
  code: string,
): Promise<void> {
  const {firestore, clock, ipAddress} = context;
  await consumeRateLimit(context, ATTEMPTS_PER_CALLER, getCallerKey(ipAddress));

  const ref = getSignInCodeRef(firestore, email);
  // The refusal is returned, not thrown: throwing would roll back the count of failed attempts.
  const refusal = await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data();
    if (stored === undefined || clock.now() >= stored.expiresAt.toMillis()) {
      return 'This code is no longer valid. Ask for a new one.';
    }
    if (timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash)) {
      transaction.delete(ref);
      return null;
    }
    const failedAttemptCount = stored.failedAttemptCount + 1;
    if (failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      transaction.delete(ref);
      return 'Too many wrong tries. Ask for a new code.';
    }
    transaction.update(ref, {failedAttemptCount});
    return 'That code isn’t right. Check the latest e-mail.';
  });
  if (refusal !== null) {
    throw new CommandError('invalid-argument', refusal, 'code');
  }
}
