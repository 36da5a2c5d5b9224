/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialExecutor(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
}
