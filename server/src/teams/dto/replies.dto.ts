import { ApiProperty } from '@nestjs/swagger';
import {
  type Invite,
  INVITE_ROLES,
  type InvitePreview,
  type InviteRole,
  type Member,
  type Role,
  ROLES,
  type Team,
  type TeamDetails,
  type TeamShareReply,
} from '../../../../shared/api/teams';

export class TeamDto implements Team {
  @ApiProperty() id!: string;
  @ApiProperty() name!: string;
  @ApiProperty() currency!: string;
  @ApiProperty({ enum: ROLES, description: 'The caller’s role.' }) role!: Role;
}

class MemberDto implements Member {
  @ApiProperty({ description: 'The membership’s id.' }) id!: string;
  @ApiProperty() teamId!: string;
  @ApiProperty() userId!: string;
  @ApiProperty() displayName!: string;
  @ApiProperty({ enum: ROLES }) role!: Role;
}

export class InviteDto implements Invite {
  @ApiProperty() token!: string;
  @ApiProperty() url!: string;
  @ApiProperty({ enum: INVITE_ROLES }) role!: InviteRole;
  @ApiProperty({ format: 'date-time' }) expiresAt!: string;
}

export class TeamDetailsDto extends TeamDto implements TeamDetails {
  @ApiProperty() ownerId!: string;
  @ApiProperty({ format: 'date-time' }) createdAt!: string;
  @ApiProperty({ type: [MemberDto] }) members!: MemberDto[];
  @ApiProperty({ type: [InviteDto] }) invites!: InviteDto[];
}

export class InvitePreviewDto implements InvitePreview {
  @ApiProperty() teamId!: string;
  @ApiProperty() teamName!: string;
  @ApiProperty({ enum: INVITE_ROLES }) role!: InviteRole;
}

export class TeamShareReplyDto implements TeamShareReply {
  @ApiProperty({ type: [String], description: 'Each record’s id in the team.' })
  recordIds!: string[];
}
