/** Long work as a generator that yields its progress, from 0 to 1, every few milliseconds. */
export type Task<Result> = Generator<number, Result, void>;

const SLICE_MS = 40;

export const yieldToEventLoop = (delayMs = 0) =>
  new Promise<void>(resolve => setTimeout(resolve, delayMs));

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Maps the progress of `task` onto `start`..`end`, for use with `yield*` in a larger task. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

interface SliceOptions {
  signal: { readonly aborted: boolean };
  onProgress(progress: number): void;
}

/** Lets the UI render between slices. Resolves to undefined once `signal` is aborted. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  { signal, onProgress }: SliceOptions,
): Promise<Result | undefined> {
  await yieldToEventLoop();
  while (!signal.aborted) {
    const deadline = Date.now() + SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) {
      step = task.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress(step.value);
    await yieldToEventLoop();
  }
  return undefined;
}
