import { Follows } from '../../common/validation';
import { cursorText } from '../cursor';

export class SinceDto {
  @Follows(
    cursorText
      .optional()
      .describe(
        'The cursor from the last reply. Leave it out to start from nothing.',
      ),
  )
  since?: string;
}
