/** A task that concurrent callers share. */
export interface SharedTask<Result> {
  /** Calls startTask unless a run is in progress, and returns the result of that one run. */
  runOrJoin(startTask: () => Promise<Result>): Promise<Result>;
  getPendingResult(): Promise<Result> | undefined;
}

export function createSharedTask<Result>(): SharedTask<Result> {
  let pendingResult: Promise<Result> | undefined;

  return {
    runOrJoin(startTask) {
      pendingResult ??= startTask().finally(() => {
        pendingResult = undefined;
      });
      return pendingResult;
    },
    getPendingResult: () => pendingResult,
  };
}
