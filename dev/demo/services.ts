import type {ServerContext} from 'functions/src/context';

/** The running emulators, as the seed and the simulator use them. */
export interface DemoServices {
  context: ServerContext;
  runDueTasks(): Promise<void>;
}
