import type {Unsubscribe} from 'src/types/common';

export interface Connectivity {
  isOnline(): boolean;
  subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
}
