import { ApiProperty } from '@nestjs/swagger';
import { z } from 'zod';
import {
  CHAT_ROLES,
  type ChatHistoryPage,
  type ChatMessage,
  type ChatReply,
  type ChatRole,
} from '../../../../shared/api/chat';
import {
  type Proposal,
  proposalSchema,
} from '../../../../shared/assistant/proposals';
import { AiReplyDto } from '../../model/dto/ai-request.dto';

const PROPOSAL_SCHEMA: object = z.toJSONSchema(proposalSchema, {
  target: 'openapi-3.0',
});

class ChatMessageDto implements ChatMessage {
  @ApiProperty({ description: 'For a user message, its requestId.' })
  id!: string;

  @ApiProperty({ enum: CHAT_ROLES })
  role!: ChatRole;

  @ApiProperty()
  text!: string;

  @ApiProperty({ type: 'array', items: PROPOSAL_SCHEMA })
  proposedActions!: Proposal[];

  @ApiProperty()
  creditsUsed!: number;

  @ApiProperty({ format: 'date-time' })
  createdAt!: string;
}

export class ChatReplyDto extends AiReplyDto implements ChatReply {
  @ApiProperty({ type: ChatMessageDto })
  userMessage!: ChatMessage;

  @ApiProperty({ type: ChatMessageDto })
  assistantMessage!: ChatMessage;
}

export class ChatHistoryPageDto implements ChatHistoryPage {
  @ApiProperty({ type: [ChatMessageDto], description: 'Newest first.' })
  messages!: ChatMessage[];

  @ApiProperty({ type: String, nullable: true })
  nextCursor!: string | null;
}
