import {
  type CreateShareRequest,
  createShareSchema,
  type ShareTargetType,
} from '../../../../shared/api/shares';
import { Follows } from '../../common/validation';

export class CreateShareDto implements CreateShareRequest {
  @Follows(createShareSchema.shape.targetType)
  targetType!: ShareTargetType;

  @Follows(createShareSchema.shape.targetId)
  targetId!: string;

  @Follows(createShareSchema.shape.expiresAt)
  expiresAt?: string | null;
}
