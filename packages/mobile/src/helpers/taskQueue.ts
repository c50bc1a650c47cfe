// Runs asynchronous tasks one at a time, in the order of the calls.

export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(
    task: () => Promise<Result>
  ): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
