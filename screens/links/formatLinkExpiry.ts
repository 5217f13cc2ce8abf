import { formatExpiry } from '../teams/formatExpiry';
import type { ShareLink } from '../../shared/api/shares';

export const formatLinkExpiry = ({ expiresAt }: ShareLink) =>
  expiresAt ? formatExpiry(expiresAt) : 'Works until it is revoked';
