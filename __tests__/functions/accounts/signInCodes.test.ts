import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time';
import {getSignInCodeRef} from 'functions/src/accounts/signInCodes';
import {runCommand} from '__tests__/support/commands';
import {createTestUser} from '__tests__/support/organisations';
import {createWrongCode, readSignInCode} from '__tests__/support/signInCodes';
import {createTestServer, type TestServer} from '__tests__/support/testServer';

const EMAIL = 'sam@example.test';

let server: TestServer;

beforeEach(async () => {
  server = await createTestServer();
});

async function requestCode(email = EMAIL, ipAddress = '192.0.2.1') {
  await runCommand(server.context, null, 'requestSignInCode', {email}, {ipAddress});
  return readSignInCode(server.inbox.mails);
}

async function requestCodes(count, getEmail = _index => EMAIL) {
  for (let index = 0; index < count; index++) {
    await requestCode(getEmail(index));
  }
}

/** Returns the id of the user that the custom token signs in. */
async function redeemCode(code, input = {}) {
  const {customToken} = await runCommand(server.context, null, 'redeemSignInCode', {
    email: EMAIL,
    code,
    ...input,
  });
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

async function failAttempts(code, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await redeemCode(createWrongCode(code)).catch(() => null);
  }
}

const CODE_REFUSAL = {code: 'invalid-argument', field: 'code'};

describe('requesting a code', () => {
  it('gives the same reply and e-mail whether or not the account exists', async () => {
    const {email} = await createTestUser(server.context);

    const knownReply = await runCommand(server.context, null, 'requestSignInCode', {email});
    const unknownReply = await runCommand(server.context, null, 'requestSignInCode', {email: EMAIL});

    const [knownText, unknownText] = server.inbox.mails.map(({text}) => text.replace(/\d{6}/, ''));
    expect([unknownReply, unknownText]).toEqual([knownReply, knownText]);
  });

  it('creates no account', async () => {
    await requestCode();

    expect((await server.context.auth.listUsers()).users).toEqual([]);
  });

  it('stores only a salted hash', async () => {
    await requestCode();

    const stored = (await getSignInCodeRef(server.context.firestore, EMAIL).get()).data();
    expect(stored).toEqual({
      salt: expect.any(Buffer),
      codeHash: expect.any(Buffer),
      failedAttemptCount: 0,
      expiresAt: expect.anything(),
    });
  });

  it.each([
    '',
    'sam',
    'sam@localhost',
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b@example.test',
  ])('refuses the address %j', async email => {
    await expect(requestCode(email)).rejects.toMatchObject({code: 'invalid-argument', field: 'email'});
  });

  it('refuses a sixth request for an address within an hour, from any caller', async () => {
    await requestCodes(5);
    server.clock.advance(HOUR_MS - MINUTE_MS);

    await expect(requestCode(EMAIL.toUpperCase(), '192.0.2.2')).rejects.toMatchObject({
      code: 'resource-exhausted',
      message: expect.stringContaining('Try again in 1 min.'),
    });
  });

  it('allows an address 10 requests a day', async () => {
    await requestCodes(5);
    server.clock.advance(HOUR_MS);
    await requestCodes(5);
    server.clock.advance(HOUR_MS);

    await expect(requestCode()).rejects.toMatchObject({code: 'resource-exhausted'});
    server.clock.advance(DAY_MS - 2 * HOUR_MS);
    await expect(requestCode()).resolves.toBeDefined();
  });

  it('limits one caller across addresses, and no other caller', async () => {
    await requestCodes(30, index => `user${index}@example.test`);

    await expect(requestCode()).rejects.toMatchObject({code: 'resource-exhausted'});
    await expect(requestCode(EMAIL, '192.0.2.2')).resolves.toBeDefined();
  });

  it('reports an SMTP refusal, which does not count against the address', async () => {
    server.inbox.isRefusing = true;
    for (let index = 0; index < 5; index++) {
      await expect(requestCode()).rejects.toMatchObject({code: 'unavailable'});
    }
    server.inbox.isRefusing = false;

    await expect(redeemCode(await requestCode())).resolves.toBeDefined();
  });

  it('keeps the earlier code when SMTP refuses a new one', async () => {
    const code = await requestCode();
    server.inbox.isRefusing = true;
    await requestCode().catch(() => null);

    await expect(redeemCode(code)).resolves.toBeDefined();
  });
});

describe('redeeming a code', () => {
  it('creates a verified account for a new address', async () => {
    const userId = await redeemCode(await requestCode(' Sam@Example.test '));

    expect(await server.context.auth.getUser(userId)).toMatchObject({email: EMAIL, emailVerified: true});
  });

  it('signs in to a verified account', async () => {
    const {userId} = await createTestUser(server.context, EMAIL);

    expect(await redeemCode(await requestCode())).toBe(userId);
  });

  it('replaces an unverified account with one that has another id and no password', async () => {
    const {auth} = server.context;
    const unverifiedUser = await auth.createUser({email: EMAIL, password: 'registered-by-another'});

    const userId = await redeemCode(await requestCode());

    expect(userId).not.toBe(unverifiedUser.uid);
    expect((await auth.listUsers()).users).toMatchObject([{uid: userId, passwordHash: undefined}]);
  });

  it('refuses a disabled account', async () => {
    await server.context.auth.createUser({email: EMAIL, emailVerified: true, disabled: true});

    await expect(redeemCode(await requestCode())).rejects.toMatchObject({code: 'failed-precondition'});
  });

  it('works once, also for concurrent requests', async () => {
    const code = await requestCode();

    const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);

    expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses the code of another address', async () => {
    await expect(redeemCode(await requestCode('other@example.test'))).rejects.toMatchObject(CODE_REFUSAL);
  });

  it('works until just before 10 min', async () => {
    const code = await requestCode();
    server.clock.advance(10 * MINUTE_MS - 1);

    await expect(redeemCode(code)).resolves.toBeDefined();
  });

  it('is refused at 10 min', async () => {
    const code = await requestCode();
    server.clock.advance(10 * MINUTE_MS);

    await expect(redeemCode(code)).rejects.toMatchObject(CODE_REFUSAL);
  });

  it('works at the fifth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 4);

    await expect(redeemCode(code)).resolves.toBeDefined();
  });

  it('is refused at the sixth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 5);

    await expect(redeemCode(code)).rejects.toMatchObject(CODE_REFUSAL);
  });

  it('keeps the code when the new password is too short', async () => {
    const code = await requestCode();

    await expect(redeemCode(code, {newPassword: 'short'})).rejects.toMatchObject({field: 'newPassword'});
    await expect(redeemCode(code)).resolves.toBeDefined();
  });
});
