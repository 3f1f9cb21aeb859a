/** Runs `task` after every earlier task with the same `key` has settled. It is not reentrant. */
export type RunExclusive = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

export function createKeyedLock(): RunExclusive {
  const lastTasksByKey = new Map<string, Promise<unknown>>();
  return async (key, task) => {
    const result = (lastTasksByKey.get(key) ?? Promise.resolve()).then(task, task);
    lastTasksByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTasksByKey.get(key) === result) lastTasksByKey.delete(key);
    }
  };
}
