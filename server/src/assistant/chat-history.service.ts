import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, LessThan, Not } from 'typeorm';
import {
  CHAT_LIMITS,
  type ChatHistoryPage,
  type ChatMessage,
} from '../../../shared/api/chat';
import type { ProposalStatus } from '../../../shared/assistant/proposals';
import { AiRequestEntity } from '../credits/entities/ai-request.entity';
import { ChatMessageEntity } from './entities/chat-message.entity';

const toChatMessage = (row: ChatMessageEntity): ChatMessage => ({
  id: row.id,
  role: row.role,
  text: row.text,
  proposedActions: row.proposedActions,
  creditsUsed: row.creditsUsed,
  createdAt: row.createdAt.toISOString(),
});

@Injectable()
export class ChatHistoryService {
  constructor(private readonly dataSource: DataSource) {}

  async getPage(
    userId: string,
    {
      before,
      limit = CHAT_LIMITS.pageSize,
    }: { before?: string; limit?: number },
  ): Promise<ChatHistoryPage> {
    const rows = await this.dataSource.manager.find(ChatMessageEntity, {
      where: before ? { userId, seq: LessThan(before) } : { userId },
      order: { seq: 'DESC' },
      take: limit + 1,
    });
    const pageRows = rows.slice(0, limit);
    const lastRow = pageRows.at(-1);
    return {
      messages: pageRows.map(toChatMessage),
      nextCursor: lastRow && rows.length > limit ? lastRow.seq : null,
    };
  }

  saveMessages(db: EntityManager, userId: string, messages: ChatMessage[]) {
    return db.insert(
      ChatMessageEntity,
      messages.map(message => ({ ...message, userId })),
    );
  }

  async setProposalStatus(
    userId: string,
    proposalId: string,
    status: ProposalStatus,
  ) {
    await this.dataSource.transaction(async db => {
      const message = await db
        .createQueryBuilder(ChatMessageEntity, 'message')
        .where({ userId })
        .andWhere('message.proposedActions @> :pattern', {
          pattern: JSON.stringify([{ id: proposalId }]),
        })
        .setLock('pessimistic_write')
        .getOne();
      if (!message) {
        throw new NotFoundException('This suggestion was not found.');
      }
      await db.update(ChatMessageEntity, message.seq, {
        proposedActions: message.proposedActions.map(proposal =>
          proposal.id === proposalId ? { ...proposal, status } : proposal,
        ),
      });
    });
  }

  /** Also deletes the copies of replies that are stored for retries. */
  async deleteHistory(userId: string) {
    await this.dataSource.transaction(async db => {
      await db.delete(ChatMessageEntity, { userId });
      await db.delete(AiRequestEntity, {
        userId,
        action: 'chat',
        result: Not(IsNull()),
      });
    });
  }
}
