type RunExclusively = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the earlier ones have settled. */
export function createMutex(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
