type RunSerially = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. A failure reaches only its own caller. */
export function createSerialRunner(): RunSerially {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/**
 * Returns a function that resolves when a run of `task` that started after the call has ended.
 * Runs never overlap, and all calls made during one run share the next.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const runSerially = createSerialRunner();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runSerially(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
