import { randomUUID } from 'node:crypto';
import type { Profile } from '../../shared/api/account';
import {
  createShareSchema,
  SHARE_UNAVAILABLE_MESSAGE,
  type ShareLink,
} from '../../shared/api/shares';
import { publishContent } from '../../shared/links/publishContent';
import type { BarRecord } from '../../shared/records/types';
import { getAccess } from '../../shared/teams/access';
import type { MemoryRecords } from './records';
import { read, Refusal } from './refusal';
import type { MemoryTeams } from './teams';

export function createMemoryShares(records: MemoryRecords, teams: MemoryTeams) {
  const links = new Map<string, ShareLink>();
  const revokedTokens = new Set<string>();

  /** The target as the link's creator sees it now. */
  function loadTarget({
    createdBy,
    targetType,
    targetId,
  }: Pick<ShareLink, 'createdBy' | 'targetType' | 'targetId'>) {
    const library = records.getLibrary(createdBy);
    const canPublish = (record: BarRecord) =>
      getAccess(record.teamId, teams.listTeams(createdBy)).canEdit;
    return { library, canPublish, target: library[targetType].get(targetId) };
  }

  const isActive = ({ token, expiresAt }: ShareLink) =>
    !revokedTokens.has(token) &&
    (expiresAt === null || Date.parse(expiresAt) > Date.now());

  return {
    createLink(profile: Profile, body: unknown, origin: string): ShareLink {
      const request = {
        ...read(createShareSchema, body),
        createdBy: profile.id,
      };
      const { target, canPublish } = loadTarget(request);
      if (!target || target.deleted) {
        throw new Refusal(404, 'That isn’t in your synced library.');
      }
      if (!canPublish(target)) {
        throw new Refusal(403, 'Viewers can’t change what a team shares.');
      }
      const token = randomUUID();
      const link = {
        ...request,
        token,
        url: `${origin}/shares/${token}`,
        targetName: target.name,
        teamId: target.teamId,
        creatorName: profile.displayName,
        createdAt: new Date().toISOString(),
        expiresAt: request.expiresAt ?? null,
      };
      links.set(token, link);
      return link;
    },

    getContent(token: string) {
      const link = links.get(token);
      const loaded = link && isActive(link) ? loadTarget(link) : null;
      if (!loaded?.target || loaded.target.deleted) {
        throw new Refusal(404, SHARE_UNAVAILABLE_MESSAGE);
      }
      return publishContent(loaded.target, loaded.library, loaded.canPublish);
    },

    revokeLink(userId: string, token: string) {
      const link = links.get(token);
      if (link?.createdBy !== userId) {
        teams.requireOwner(userId, link?.teamId);
      }
      revokedTokens.add(token);
    },

    revokeViewerLinks() {
      for (const { token, teamId, createdBy } of links.values()) {
        if (!getAccess(teamId, teams.listTeams(createdBy)).canEdit) {
          revokedTokens.add(token);
        }
      }
    },
  };
}
