import { z } from 'zod';
import {
  type ResearchProduct,
  researchProductSchema,
  type ResearchReply,
  type ResearchRequest,
  type Suggestion,
  suggestionSchema,
} from '../../../../shared/api/research';
import { Follows } from '../../common/validation';
import { AiReplyDto, AiRequestDto } from '../../model/dto/ai-request.dto';

export class ResearchRequestDto
  extends AiRequestDto
  implements ResearchRequest
{
  @Follows(researchProductSchema)
  product!: ResearchProduct;
}

export class ResearchReplyDto extends AiReplyDto implements ResearchReply {
  @Follows(z.array(suggestionSchema))
  suggestions!: Suggestion[];
}
