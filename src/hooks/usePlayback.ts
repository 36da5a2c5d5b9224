import { useEffect, useState } from 'react';

const FRAME_INTERVAL_MS = 100;

export interface Playback {
  offsetMs: number;
  isPlaying: boolean;
  seekTo: (offsetMs: number) => void;
  togglePlayback: () => void;
}

/** A position from 0 to `durationMs` that advances at `speed` times real time while it plays. */
export function usePlayback(durationMs: number, speed: number): Playback {
  const [{ offsetMs, isPlaying }, setState] = useState({ offsetMs: 0, isPlaying: false });

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      setState((state) => {
        const nextOffsetMs = Math.min(durationMs, state.offsetMs + FRAME_INTERVAL_MS * speed);
        return { offsetMs: nextOffsetMs, isPlaying: state.isPlaying && nextOffsetMs < durationMs };
      });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, durationMs, speed]);

  return {
    offsetMs,
    isPlaying,
    seekTo: (targetMs) =>
      setState({ offsetMs: Math.min(durationMs, Math.max(0, targetMs)), isPlaying: false }),
    togglePlayback: () =>
      setState({ offsetMs: offsetMs < durationMs ? offsetMs : 0, isPlaying: !isPlaying }),
  };
}
