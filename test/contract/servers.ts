import { startMemoryApi } from '../memory-api';
import { clientOf, startTestServer } from '../support/testServer';

async function startStandIn() {
  const { url, close } = await startMemoryApi();
  return { ...clientOf(url), close };
}

/** Both must pass the same tests, or what is learnt from the stand-in means nothing. */
export const SERVERS = [
  ['the stand-in', startStandIn],
  ['the real server', startTestServer],
] as const;
