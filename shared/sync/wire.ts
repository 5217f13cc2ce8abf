import { z } from 'zod';
import type { Profile } from '../api/account';
import type { Team } from '../api/teams';
import type { BarRecord } from '../records/types';
import type { PulledRecord } from './pulledRecord';

export const SYNC_LIMITS = {
  /** Records in one push, and in one page of a pull. */
  batch: 1_000,
  bodyBytes: 16 * 1024 * 1024,
  cursorLength: 8_000,
} as const;

/** The status that tells a phone its cursor is from before the database was restored. */
export const CURSOR_GONE = 410;

/** Each edited path with the number that its device gave the change. "*" stands for all the others. */
export const changedPathsSchema = z.compile(
  z.record(z.string(), z.int().min(1)),
);
export type ChangedPaths = z.infer<typeof changedPathsSchema>;

export interface Change {
  record: BarRecord;
  paths: ChangedPaths;
}

/** The server checks no references of a new private record, so these may arrive in any order. */
export const isNewPrivateChange = ({ record }: Change) =>
  record.version === 0 && record.teamId === null;

export interface PushRequest {
  device: string;
  since?: string;
  changes: Change[];
}

export type Placement = Pick<BarRecord, 'ownerId' | 'teamId' | 'version'>;

export type ChangeResult =
  /** Saved exactly as it was sent. */
  | ({ status: 201 } & Placement)
  /** Saved, and this is how the record now stands. */
  | { status: 200; record: BarRecord }
  | { status: 400; message: string }
  | { status: 403 };

interface SyncReply {
  /** The server's clock, in milliseconds. */
  time: number;
  cursor: string;
}

export interface PushReply extends SyncReply {
  /** One for each change, in the same order. */
  results: ChangeResult[];
  /** What the merged records in `results` refer to and the sent ones did not, at any depth. */
  dependencies?: BarRecord[];
}

/** The caller has left a team, or has become a viewer of it. */
export interface Revocation {
  teamId: string;
  /** The scope from which the ids of the caller's private copies are derived. */
  copyScope: string;
  /** What the caller contributed. A phone that missed the sharing still holds these as private. */
  recordIds: string[];
}

export interface PullReply extends SyncReply {
  profile: Profile;
  teams: Team[];
  revocations: Revocation[];
  records: PulledRecord[];
  /** At most this many records are still to come. 0 ends the pull. */
  remaining: number;
}
