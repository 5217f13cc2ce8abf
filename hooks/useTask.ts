import { useCallback, useEffect, useRef, useState } from 'react';
import { runTaskInSlices, type Task } from '../shared/parsing/task';

/** Runs one task at a time. Starting another, or unmounting, cancels the current one. */
export function useTask() {
  /** Undefined while idle. */
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(undefined);
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  /** Resolves to undefined if cancelled, and rejects with whatever `task` throws. */
  const runTask = useCallback(async <Result>(task: Task<Result>) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      return await runTaskInSlices(task, { signal, onProgress: setProgress });
    } finally {
      if (!signal.aborted) {
        setProgress(undefined);
      }
    }
  }, []);

  return { progress, runTask, cancelTask };
}
