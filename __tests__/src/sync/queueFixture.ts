import {setImmediate} from 'node:timers/promises';

import {createFakeClock} from 'dev/fakes/clock';
import {createFakeConnectivity} from 'dev/fakes/connectivity';
import {createFakeStorage} from 'dev/fakes/storage';
import {SECOND_MS} from 'domain/time';
import {SyncQueue} from 'src/sync/syncQueue';
import {AppError} from 'src/utils/appError';

export const OUTCOMES = ['confirmed', 'refused', 'unavailable', 'requestLost', 'replyLost'];

/** A running queue and a server that answers with `server.outcomes`, then confirms everything. */
export function createQueueFixture(outcomes = []) {
  const device = {
    clock: createFakeClock(0),
    connectivity: createFakeConnectivity(),
    storage: createFakeStorage(),
  };
  const server = {outcomes: [...outcomes], attemptedIds: [], storedIds: []};

  async function sendItem({id}) {
    server.attemptedIds.push(id);
    const outcome = server.outcomes.shift() ?? 'confirmed';
    if ((outcome === 'confirmed' || outcome === 'replyLost') && !server.storedIds.includes(id)) {
      server.storedIds.push(id);
    }
    if (outcome === 'refused' || outcome === 'unavailable') {
      throw new AppError(outcome);
    }
    if (outcome !== 'confirmed') {
      await new Promise(() => {});
    }
  }

  let stopQueue = () => {};
  const fixture = {
    device,
    server,
    queue: null,
    restart(userId = 'user-1') {
      stopQueue();
      fixture.queue = new SyncQueue(device, userId, sendItem);
      stopQueue = fixture.queue.start();
    },
    enqueue: (id, scope = id) => fixture.queue.enqueue({id, scope, orgId: 'org-1', operation: null}),
    async advanceSeconds(secondCount, stepSec = 1) {
      await setImmediate();
      for (let elapsedSec = 0; elapsedSec < secondCount; elapsedSec += stepSec) {
        device.clock.setTime(device.clock.now() + stepSec * SECOND_MS);
        await setImmediate();
      }
    },
  };
  fixture.restart();
  return fixture;
}
