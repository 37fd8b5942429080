import {createTestServer} from '__tests__/support/testServer';
import {runWithReceipt} from 'functions/src/commands/receipts';
import type {ServerContext} from 'functions/src/context';

function addItem(context: ServerContext, receiptId: string) {
  return runWithReceipt(context, receiptId, async transaction => {
    const itemRef = context.firestore.collection('items').doc();
    transaction.create(itemRef, {});
    return {itemId: itemRef.id};
  });
}

async function countItems({firestore}: ServerContext) {
  return (await firestore.collection('items').get()).size;
}

it('returns the first result to a repeat and writes nothing again', async () => {
  const {context} = await createTestServer();
  const firstResult = await addItem(context, 'receipt-1');

  expect(await addItem(context, 'receipt-1')).toEqual(firstResult);
  expect(await countItems(context)).toBe(1);
});

it('applies concurrent repeats once', async () => {
  const {context} = await createTestServer();

  await Promise.all([addItem(context, 'receipt-1'), addItem(context, 'receipt-1')]);

  expect(await countItems(context)).toBe(1);
});

it('stores no receipt for a failed attempt', async () => {
  const {context} = await createTestServer();
  await runWithReceipt(context, 'receipt-1', () => Promise.reject(new Error('Refused'))).catch(() => null);

  await addItem(context, 'receipt-1');

  expect(await countItems(context)).toBe(1);
});
