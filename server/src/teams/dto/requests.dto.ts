import { z } from 'zod';
import {
  INVITE_ROLES,
  type InviteRole,
  type Role,
  ROLES,
  TEAM_LIMITS,
  teamNameSchema,
} from '../../../../shared/api/teams';
import * as field from '../../../../shared/records/fields';
import { Follows } from '../../common/validation';

const RECORD_IDS_MESSAGE = `Send from 1 to ${TEAM_LIMITS.recordsPerShare} record ids`;

export class TeamNameDto {
  @Follows(teamNameSchema)
  name!: string;
}

export class InviteRoleDto {
  @Follows(z.enum(INVITE_ROLES, 'Pick editor or viewer'))
  role!: InviteRole;
}

export class MemberRoleDto {
  @Follows(z.enum(ROLES, 'Pick owner, editor or viewer'))
  role!: Role;
}

export class TeamShareDto {
  @Follows(
    z
      .array(field.id, RECORD_IDS_MESSAGE)
      .min(1, RECORD_IDS_MESSAGE)
      .max(TEAM_LIMITS.recordsPerShare, RECORD_IDS_MESSAGE),
  )
  recordIds!: string[];
}
