import { z } from 'zod';
import * as field from '../records/fields';

export const ROLES = ['owner', 'editor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const INVITE_ROLES = ['editor', 'viewer'] as const;
export type InviteRole = (typeof INVITE_ROLES)[number];

export const TEAM_LIMITS = {
  nameLength: 80,
  teamsPerUser: 50,
  membersPerTeam: 500,
  activeInvites: 50,
  inviteLifetimeDays: 7,
  recordsPerShare: 5_000,
} as const;

export const teamNameSchema = field
  .text(TEAM_LIMITS.nameLength)
  .trim()
  .min(1, 'Enter a name');

/** A team as one member sees it. Every pull lists the caller's. */
export const teamSchema = z.object({
  id: field.id,
  name: z.string(),
  currency: field.currency,
  role: z.enum(ROLES),
});
export type Team = z.infer<typeof teamSchema>;

export interface Member {
  /** The membership's id, not the user's. */
  id: string;
  teamId: string;
  userId: string;
  displayName: string;
  role: Role;
}

export interface Invite {
  token: string;
  url: string;
  role: InviteRole;
  /** ISO 8601. */
  expiresAt: string;
}

export interface TeamDetails extends Team {
  ownerId: string;
  /** ISO 8601. */
  createdAt: string;
  members: Member[];
  /** Active invites. Empty unless the caller is the owner. */
  invites: Invite[];
}

export interface InvitePreview {
  teamId: string;
  teamName: string;
  role: InviteRole;
}

export interface TeamShareReply {
  /** For each requested id, in order, its id in the team. It differs for a copied record. */
  recordIds: string[];
}

export const INVITE_UNAVAILABLE_MESSAGE =
  'This invitation is no longer available';
