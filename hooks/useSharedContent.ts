import { useQuery } from '@tanstack/react-query';
import { createApi, failedWith } from '../services/api';
import { PATHS } from '../services/routes';
import { type SharedContent, sharedContentSchema } from '../shared/api/shares';
import { useOnline } from './useOnline';

const NOT_FOUND = 404;

/** `server` comes from a link, so the request carries no session token. */
async function fetchSharedContent(
  server: string,
  token: string,
  signal: AbortSignal,
): Promise<SharedContent | null> {
  let response: unknown;
  try {
    response = await createApi({ baseUrl: server }).get(PATHS.share(token), {
      signal,
    });
  } catch (error) {
    if (failedWith(error, NOT_FOUND)) {
      return null;
    }
    throw error;
  }
  const content = sharedContentSchema.safeParse(response);
  if (!content.success) {
    throw new Error(
      'The server’s reply isn’t a share that this version of Pourbook can read.',
    );
  }
  return content.data;
}

/** `data` is null if the link is revoked, expired or unknown. */
export function useSharedContent(server: string, token: string) {
  return useQuery({
    queryKey: ['sharedContent', server, token],
    queryFn: ({ signal }) => fetchSharedContent(server, token, signal),
    enabled: useOnline(),
    gcTime: 0,
  });
}
