import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialExecutor } from '@/lib/serialExecutor';
import type { StoredValue } from '@/lib/storage';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Stores the new state, then publishes it. Rejects, and changes nothing, if storing fails. */
  updateState: (update: (state: State) => State) => Promise<void>;
}

/** Unlike zustand's `persist`, the visible state is always durable, and a failed write is reported. */
export async function loadPersistedStore<State>(
  storedValue: StoredValue<State>,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const initialState = (await storedValue.read()) ?? defaultState;
  const { setState, ...store } = createStore<State>(() => initialState);
  const runSerially = createSerialExecutor();
  return {
    ...store,
    updateState: (update) =>
      runSerially(async () => {
        const state = update(store.getState());
        await storedValue.write(state);
        setState(state, true);
      }),
  };
}
