import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

/** A gRPC call writes its message in one iteration of the event loop, and the end of its stream in a later one. */
const ITERATION_COUNT = 3;

/** Lets the Firestore calls that have just been made leave, so that Firestore works during a computation. */
export async function yieldToNetwork(): Promise<void> {
  for (let index = 0; index < ITERATION_COUNT; index++) {
    await yieldToEventLoop();
  }
}
