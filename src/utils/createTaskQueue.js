/** Returns `enqueueTask(task)`. Tasks run one at a time, and a failure rejects only its own call. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const runTask = () => task();
    lastTask = lastTask.then(runTask, runTask);

    return lastTask;
  };
}
