export interface TaskQueue {
  /** Runs task after every earlier task has settled. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    enqueueTask(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}
