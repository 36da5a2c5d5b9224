import { SECOND_MS } from '@swathline/domain/time';
import { useSyncExternalStore } from 'react';
import { useAdapters } from './useServices';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the time every second, and renders only when the value changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  const { clock } = useAdapters();
  return useSyncExternalStore(subscribeToSeconds, () =>
    select(Math.floor(clock.getNow().getTime() / SECOND_MS) * SECOND_MS),
  );
}
