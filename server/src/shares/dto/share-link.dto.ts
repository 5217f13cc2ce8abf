import { ApiProperty } from '@nestjs/swagger';
import {
  SHARE_TARGET_TYPES,
  type ShareLink,
  type ShareTargetType,
} from '../../../../shared/api/shares';

export class ShareLinkDto implements ShareLink {
  @ApiProperty() token!: string;
  @ApiProperty() url!: string;
  @ApiProperty({ enum: SHARE_TARGET_TYPES }) targetType!: ShareTargetType;
  @ApiProperty() targetId!: string;
  @ApiProperty() targetName!: string;
  @ApiProperty({ type: String, nullable: true }) teamId!: string | null;
  @ApiProperty({ description: 'The creator’s user id.' }) createdBy!: string;
  @ApiProperty() creatorName!: string;
  @ApiProperty({ format: 'date-time' }) createdAt!: string;
  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  expiresAt!: string | null;
}
