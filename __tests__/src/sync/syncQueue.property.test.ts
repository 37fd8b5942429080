import fc from 'fast-check';

import {findBlockingItem, hasFailed} from 'src/sync/queueItem';

import {createQueueFixture, OUTCOMES} from './queueFixture';

const SCOPES = ['visit/1', 'visit/1/entry/1', 'visit/1/entry/1/media', 'visit/1/entry/2', 'visit/2', 'notes'];

const stepArbitrary = fc.oneof(
  {weight: 4, arbitrary: fc.record({scope: fc.constantFrom(...SCOPES)})},
  {weight: 3, arbitrary: fc.record({waitSec: fc.constantFrom(0, 30, 60, 180)})},
  {weight: 2, arbitrary: fc.record({isOnline: fc.boolean()})},
  {weight: 1, arbitrary: fc.constant({isRestart: true})},
);
const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, {minLength: 5, maxLength: 30, size: 'max'}),
  outcomes: fc.array(fc.constantFrom(...OUTCOMES), {maxLength: 30, size: 'max'}),
});

/** Runs the steps, then stays online until the queue has nothing left that it would send by itself. */
async function runSchedule({steps, outcomes}) {
  const fixture = createQueueFixture(outcomes);
  const entries = [];
  const failedIds = new Set();
  const watchFailures = () =>
    fixture.queue.store.subscribe(({items}) => items.filter(hasFailed).forEach(({id}) => failedIds.add(id)));
  watchFailures();
  for (const step of [...steps, {isOnline: true}, {waitSec: 3600}]) {
    if (step.scope) {
      entries.push({id: `item-${entries.length}`, scope: step.scope});
      fixture.enqueue(entries.at(-1).id, step.scope);
    } else if (step.isRestart) {
      fixture.restart();
      watchFailures();
    } else if ('isOnline' in step) {
      fixture.device.connectivity.setOnline(step.isOnline);
    } else {
      await fixture.advanceSeconds(step.waitSec, 30);
    }
  }
  return {...fixture, entries, failedIds};
}

function assertSchedules(check) {
  const property = fc.asyncProperty(scheduleArbitrary, async schedule => check(await runSchedule(schedule)));
  return fc.assert(property, {seed: 20270110, numRuns: 200});
}

it('delivers every item, or keeps it on the phone behind a Retry', () =>
  assertSchedules(({entries, server, queue}) => {
    const retryIds = queue.items.filter(item => findBlockingItem(queue.items, item)).map(({id}) => id);
    expect(new Set([...server.storedIds, ...retryIds])).toEqual(new Set(entries.map(({id}) => id)));
  }));

it('never delivers an item before one that it depends on', () =>
  assertSchedules(({entries, server}) => {
    const violations = entries.flatMap((entry, index) =>
      entries
        .slice(0, index)
        .filter(
          earlier => `${entry.scope}/`.startsWith(`${earlier.scope}/`) && server.storedIds.includes(entry.id),
        )
        .filter(
          earlier => !server.storedIds.slice(0, server.storedIds.indexOf(entry.id)).includes(earlier.id),
        ),
    );
    expect(violations).toEqual([]);
  }));

it('delivers the items in the order of entry up to the first that shows Retry', () =>
  assertSchedules(({entries, server, failedIds}) => {
    const failedIndex = entries.findIndex(({id}) => failedIds.has(id));
    const expectedIds = entries.slice(0, failedIndex === -1 ? undefined : failedIndex).map(({id}) => id);
    expect(server.storedIds.slice(0, expectedIds.length)).toEqual(expectedIds);
  }));

it('delivers each item exactly once after Retry on a healthy server', () =>
  assertSchedules(async ({entries, server, queue, advanceSeconds}) => {
    server.outcomes = [];
    queue.retryFailedItems();
    await advanceSeconds(0);
    expect([[...server.storedIds].sort(), queue.items]).toEqual([entries.map(({id}) => id).sort(), []]);
  }));
