import { accountFields } from './accountFields';

export interface AppLink {
  kind: 'share' | 'invite';
  token: string;
  /** The normalised base URL of the API that issued `token`. */
  server: string;
}

export const MAX_LINK_TEXT_LENGTH = 2_000;

const DEEP_LINK =
  /^pourbook:\/\/(shares|invites)\/([\w-]{1,200})\/?\?(?:[^#]*&)?server=([^&#]+)/i;
const WEB_LINK = /^([^?#]+)\/(shares|invites)\/([\w-]{1,200})\/?(?:[?#]|$)/i;
const SURROUNDING_PUNCTUATION = /^[<("'“‘]+|[>)"'”’.,!?]+$/g;

function createLink(
  collection: string,
  token: string,
  baseUrl: string,
): AppLink | null {
  const server = accountFields.server.safeParse(baseUrl);
  const kind = collection.toLowerCase() === 'shares' ? 'share' : 'invite';
  return server.success ? { kind, token, server: server.data } : null;
}

/** Returns an empty string for malformed percent-encoding. */
function decodeParameter(value: string) {
  try {
    return decodeURIComponent(value);
  } catch {
    return '';
  }
}

// React Native's `URL` does not parse custom schemes.
function parseUrl(url: string): AppLink | null {
  const deepLinkMatch = DEEP_LINK.exec(url);
  if (deepLinkMatch) {
    const [, collection = '', token = '', server = ''] = deepLinkMatch;
    return createLink(collection, token, decodeParameter(server));
  }
  const webLinkMatch = WEB_LINK.exec(url);
  if (webLinkMatch) {
    const [, server = '', collection = '', token = ''] = webLinkMatch;
    return createLink(collection, token, server);
  }
  return null;
}

/** Returns the first share or invitation link in `text`, which may be a whole pasted message. */
export function parseLink(text: string): AppLink | null {
  if (text.length > MAX_LINK_TEXT_LENGTH) {
    return null;
  }
  const links = text
    .split(/\s+/)
    .map(word => parseUrl(word.replace(SURROUNDING_PUNCTUATION, '')));
  return links.find(link => link !== null) ?? null;
}

/** Returns the host and port of a normalised base URL. */
export const getServerHost = (server: string) => server.split('/')[2] ?? server;
