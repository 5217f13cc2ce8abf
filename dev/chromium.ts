import which from 'which';

/** The installed Chromium, for tests and benchmarks. */
export const chromiumPath = () =>
  which.sync(process.env.CHROMIUM_PATH || 'chromium');
