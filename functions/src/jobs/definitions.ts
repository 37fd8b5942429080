import type {JobDefinition} from './job';

export const jobDefinitions: JobDefinition<unknown>[] = [];
