import type {StoreApi} from 'zustand/vanilla';

/** Keeps the fields `names` of a fake's state across a reload, which stands for a restart of the app. */
export function persistInSession<State>(
  key: string,
  store: StoreApi<State>,
  names: (keyof State & string)[],
): void {
  store.setState(JSON.parse(sessionStorage.getItem(key) ?? '{}') as Partial<State>);
  store.subscribe(state =>
    sessionStorage.setItem(key, JSON.stringify(Object.fromEntries(names.map(name => [name, state[name]])))),
  );
}
