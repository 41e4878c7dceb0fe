/** Returns a function that starts each task after all earlier tasks have settled. */
export function createTaskQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
