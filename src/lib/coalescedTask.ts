/**
 * Returns a function that runs `task` in the background. Calls during a run cause one more run after
 * it. A failure is ignored, because the next call tries again.
 */
export function createCoalescedTask(task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task().catch(() => {});
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
