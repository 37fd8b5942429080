import {createTestServer} from '__tests__/support/testServer';

const MESSAGE = {to: 'owner@example.test', subject: 'Weekly report', text: 'Ready', html: '<p>Ready</p>'};

it('delivers a message over SMTP', async () => {
  const {context, inbox} = await createTestServer();

  await context.mailer.send(MESSAGE);

  expect(inbox.mails).toMatchObject([{...MESSAGE, to: [MESSAGE.to]}]);
});

it('keeps a line break in the subject from starting a header', async () => {
  const {context, inbox} = await createTestServer();

  await context.mailer.send({...MESSAGE, subject: 'Report\r\nX-Injected: 1'});

  expect(inbox.mails[0].headers).not.toHaveProperty('x-injected');
});

it('rejects when the SMTP server refuses the recipient', async () => {
  const {context, inbox} = await createTestServer();
  inbox.isRefusing = true;

  await expect(context.mailer.send(MESSAGE)).rejects.toThrow('451');
});
