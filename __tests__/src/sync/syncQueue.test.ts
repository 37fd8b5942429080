import {hasFailed} from 'src/sync/queueItem';

import {createQueueFixture} from './queueFixture';

const repeatOutcome = (outcome, count) => Array(count).fill(outcome);

it('sends items in order and drops them once confirmed', async () => {
  const {enqueue, advanceSeconds, server, queue} = createQueueFixture();
  ['a', 'b', 'c'].forEach(id => enqueue(id));
  await advanceSeconds(0);
  expect([server.storedIds, queue.items]).toEqual([['a', 'b', 'c'], []]);
});

it('uses no retry while offline', async () => {
  const {enqueue, advanceSeconds, device, queue} = createQueueFixture(['requestLost']);
  enqueue('a');
  device.connectivity.setOnline(false);
  await advanceSeconds(600, 60);
  expect(queue.items[0].failureCount).toBe(0);
});

it('marks an item as failed after its third retry', async () => {
  const {enqueue, advanceSeconds, server, queue} = createQueueFixture(repeatOutcome('refused', 9));
  enqueue('a');
  await advanceSeconds(120);
  expect([server.attemptedIds.length, hasFailed(queue.items[0])]).toEqual([4, true]);
});

it('holds back later items while an item waits for its retry', async () => {
  const {enqueue, advanceSeconds, server} = createQueueFixture(['unavailable']);
  enqueue('a');
  enqueue('b');
  await advanceSeconds(5);
  expect(server.attemptedIds).toEqual(['a', 'a', 'b']);
});

it('holds back only the items that depend on a failed item', async () => {
  const {enqueue, advanceSeconds, server} = createQueueFixture(repeatOutcome('refused', 4));
  enqueue('entry', 'visit/1/entry/1');
  enqueue('photo', 'visit/1/entry/1/media/1');
  enqueue('other-entry', 'visit/1/entry/10');
  await advanceSeconds(60);
  expect(server.storedIds).toEqual(['other-entry']);
});

it('sends a failed item and its dependants on Retry', async () => {
  const {enqueue, advanceSeconds, server, queue} = createQueueFixture(repeatOutcome('refused', 4));
  enqueue('entry', 'entry');
  enqueue('photo', 'entry/media');
  await advanceSeconds(60);
  queue.retryFailedItems();
  await advanceSeconds(0);
  expect(server.storedIds).toEqual(['entry', 'photo']);
});

it('retries an item that failed on a weak signal when the phone reconnects', async () => {
  const {enqueue, advanceSeconds, server, device} = createQueueFixture(repeatOutcome('unavailable', 4));
  enqueue('a');
  await advanceSeconds(60);
  device.connectivity.setOnline(false);
  device.connectivity.setOnline(true);
  await advanceSeconds(0);
  expect(server.storedIds).toEqual(['a']);
});

it('sends an item again when its reply does not arrive in time', async () => {
  const {enqueue, advanceSeconds, server} = createQueueFixture(['replyLost']);
  enqueue('a');
  await advanceSeconds(65);
  expect(server.attemptedIds).toEqual(['a', 'a']);
});

it('discards a failed item together with its dependants', async () => {
  const {enqueue, advanceSeconds, queue} = createQueueFixture(repeatOutcome('refused', 4));
  enqueue('entry', 'entry');
  enqueue('photo', 'entry/media');
  await advanceSeconds(60);
  expect(queue.discardFailedItem('entry').map(({id}) => id)).toEqual(['entry', 'photo']);
});

it('sends nothing of one user while another is signed in', async () => {
  const {enqueue, advanceSeconds, restart, server, device} = createQueueFixture();
  device.connectivity.setOnline(false);
  enqueue('a');
  restart('user-2');
  device.connectivity.setOnline(true);
  await advanceSeconds(5);
  expect(server.attemptedIds).toEqual([]);
});
