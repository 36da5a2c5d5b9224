import { useRef, useState } from 'react';

interface ActionState {
  status: 'idle' | 'pending' | 'succeeded' | 'failed';
  error?: unknown;
}

export interface Action<Arguments extends unknown[] = []> extends ActionState {
  /** Ignored while a run is pending, so a double tap acts once. */
  run: (...values: Arguments) => void;
  isPending: boolean;
}

/** Tracks an asynchronous user action. Unlike `useMutation`, it needs no signed-in query client. */
export function useAction<Arguments extends unknown[]>(
  perform: (...values: Arguments) => unknown,
): Action<Arguments> {
  const [state, setState] = useState<ActionState>({ status: 'idle' });
  const isRunningRef = useRef(false);

  function run(...values: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ status: 'pending' });
    new Promise((resolve) => resolve(perform(...values)))
      .then(() => setState({ status: 'succeeded' }))
      .catch((error: unknown) => setState({ status: 'failed', error }))
      .finally(() => (isRunningRef.current = false));
  }

  return { ...state, run, isPending: state.status === 'pending' };
}
