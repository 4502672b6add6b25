/** Returns a function that runs the tasks given to it one after another. */
export function inTurn() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/**
 * Never runs `task` twice at once. Calls made during a run share the next one,
 * so every caller is answered by a run that began after it asked.
 */
export function coalesced(task: () => Promise<void>) {
  const queue = inTurn();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= queue(() => {
      next = undefined;
      return task();
    }));
}

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
