import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;
/** How long a batch waits for the previous one, so that a slow batch does not delay the rest. */
const MAX_WAIT_MS = 20;

/** Groups the inputs that arrive while the previous batch runs into one call of `runBatch`. */
export function createBatcher<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  let previousBatch = Promise.resolve();
  const loader = new DataLoader<Input, Output>(
    (inputs) => {
      const batch = runBatch(inputs);
      previousBatch = new Promise((resolve) => {
        setTimeout(resolve, MAX_WAIT_MS);
        void Promise.allSettled([batch]).then(() => resolve());
      });
      return batch;
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatch) => void previousBatch.then(() => setImmediate(dispatch)),
    },
  );
  return (input) => loader.load(input);
}
