import {createTestServer} from '__tests__/support/testServer';

it('retries a transaction that the emulator has closed', async () => {
  const {context} = await createTestServer();
  const update = jest
    .fn()
    .mockRejectedValueOnce(Object.assign(new Error('Transaction is invalid or closed.'), {code: 3}))
    .mockResolvedValue('done');

  expect(await context.firestore.runTransaction(update)).toBe('done');
});
