/** Returns a function that runs tasks one at a time, in order. A failed task does not stop the later ones. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <T>(runTask: () => Promise<T>): Promise<T> => {
    const task = lastTask.then(runTask, runTask);
    lastTask = task;
    return task;
  };
}
