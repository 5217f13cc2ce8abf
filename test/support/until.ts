import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 25_000;

/** Waits in real time, so it also works while Jest's timers are fake. */
export async function until(condition: () => unknown) {
  const deadline = performance.now() + PATIENCE_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`Gave up waiting for ${condition}`);
    }
    await sleep(5);
  }
}
