import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

/** "Expires in 7 days". */
export const formatExpiry = (expiresAt: string) =>
  `Expires in ${formatDistanceToNowStrict(expiresAt)}`;
