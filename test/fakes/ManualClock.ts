import type { Clock } from '@swathline/domain/time';

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  constructor(public nowMs: number) {}

  getNow(): Date {
    return new Date(this.nowMs);
  }

  advance(durationMs: number): void {
    this.nowMs += durationMs;
  }
}
