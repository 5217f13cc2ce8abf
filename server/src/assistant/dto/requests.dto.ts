import { z } from 'zod';
import {
  type ChatRequest,
  chatTextSchema,
  type ProposalStatusChange,
} from '../../../../shared/api/chat';
import {
  PROPOSAL_STATUSES,
  type ProposalStatus,
} from '../../../../shared/assistant/proposals';
import type { NumberLocale } from '../../../../shared/bar/numerals';
import { Follows } from '../../common/validation';
import { AiRequestDto } from '../../model/dto/ai-request.dto';

const MAX_LOCALE_TAG_LENGTH = 100;

function isLocaleTag(tag: string) {
  try {
    Intl.getCanonicalLocales(tag);
    return true;
  } catch {
    return false;
  }
}

const localeSchema = z.object({
  tag: z
    .string()
    .max(MAX_LOCALE_TAG_LENGTH)
    .refine(isLocaleTag, 'tag must be a BCP 47 language tag'),
  decimalSeparator: z.string().length(1),
});

export class ChatRequestDto extends AiRequestDto implements ChatRequest {
  @Follows(chatTextSchema)
  message!: string;

  @Follows(z.iso.date().describe('The phone’s calendar date.'))
  today!: string;

  @Follows(localeSchema)
  locale!: NumberLocale;
}

export class ChatHistoryQueryDto {
  @Follows(
    z
      .string()
      .regex(/^\d{1,18}$/, 'before must be a nextCursor')
      .optional()
      .describe('The previous page’s nextCursor.'),
  )
  before?: string;
}

export class ProposalStatusChangeDto implements ProposalStatusChange {
  @Follows(z.enum(PROPOSAL_STATUSES))
  status!: ProposalStatus;
}
