/** Cleans up once and exits, however many times the process is told to stop. */
export function onStop(cleanUp: () => Promise<unknown>) {
  let stopping: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      stopping ??= cleanUp().then(() => process.exit());
    });
  }
}
