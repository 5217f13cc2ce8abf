import { cursorTextSchema } from '../../../../shared/sync/cursor';
import { Follows } from '../../common/validation';

export class SinceDto {
  @Follows(
    cursorTextSchema
      .optional()
      .describe(
        'The cursor from the last reply, or those of concurrent pushes joined by commas. Leave it out to start from nothing.',
      ),
  )
  since?: string;
}
