import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;
/** While PostgreSQL works on one batch, this process prepares the other. */
const CONCURRENT_BATCHES = 2;
/** A batch that takes longer gives up its slot, so that it does not delay the rest. */
const SLOT_TIMEOUT_MS = 20;

/** Groups the inputs that arrive while earlier batches run into one call of `runBatch`. */
export function createBatcher<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const slots = new Set<Promise<unknown>>();

  function runInSlot(inputs: readonly Input[]): Promise<(Output | Error)[]> {
    const batch = runBatch(inputs);
    const slot: Promise<unknown> = new Promise((resolve) => {
      setTimeout(resolve, SLOT_TIMEOUT_MS);
      batch.then(resolve, resolve);
    }).then(() => slots.delete(slot));
    slots.add(slot);
    return batch;
  }

  function scheduleBatch(dispatch: () => void): void {
    const freeSlot = slots.size < CONCURRENT_BATCHES ? Promise.resolve() : Promise.race(slots);
    void freeSlot.then(() => setImmediate(dispatch));
  }

  const loader = new DataLoader(runInSlot, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: scheduleBatch,
  });
  return (input) => loader.load(input);
}
