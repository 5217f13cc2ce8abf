import { Injectable } from '@nestjs/common';
import { nanoid } from 'nanoid';
import { DataSource } from 'typeorm';
import type { ChatReply, ChatRequest } from '../../../shared/api/chat';
import { AI_COSTS } from '../../../shared/api/credits';
import { createFormat } from '../../../shared/bar/format';
import { ModelService } from '../model/model.service';
import type { ModelTaskRunner } from '../model/runToolLoop';
import { LibraryLoader } from '../sync/library.loader';
import { SpacesService } from '../sync/spaces.service';
import type { User } from '../users/entities/user.entity';
import { VariationsService } from '../variations/variations.service';
import { MAX_HISTORY_MESSAGES } from './buildMessages';
import { ChatHistoryService } from './chat-history.service';
import type { ChatContext } from './chatContext';
import { runChat } from './runChat';

@Injectable()
export class ChatService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly model: ModelService,
    private readonly history: ChatHistoryService,
    private readonly spaces: SpacesService,
    private readonly libraryLoader: LibraryLoader,
    private readonly variations: VariationsService,
  ) {}

  sendMessage(
    user: User,
    request: ChatRequest,
    signal: AbortSignal,
  ): Promise<ChatReply> {
    return this.model.runCharged({
      key: { userId: user.id, action: 'chat', requestId: request.requestId },
      signal,
      produceResult: runTask => this.produceMessages(runTask, user, request),
      saveResult: (db, { userMessage, assistantMessage }) =>
        this.history.saveMessages(db, user.id, [userMessage, assistantMessage]),
    });
  }

  private async produceMessages(
    runTask: ModelTaskRunner,
    user: User,
    request: ChatRequest,
  ): Promise<Omit<ChatReply, 'balance'>> {
    const receivedAt = new Date().toISOString();
    const context = await this.loadContext(user, request);
    const { messages } = await this.history.getPage(user.id, {
      limit: MAX_HISTORY_MESSAGES,
    });
    const { text, proposals } = await runChat(
      runTask,
      context,
      request.message,
      messages.toReversed(),
    );
    return {
      userMessage: {
        id: request.requestId,
        role: 'user',
        text: request.message,
        proposedActions: [],
        creditsUsed: 0,
        createdAt: receivedAt,
      },
      assistantMessage: {
        id: nanoid(),
        role: 'assistant',
        text,
        proposedActions: proposals,
        creditsUsed: AI_COSTS.chat,
        createdAt: new Date().toISOString(),
      },
    };
  }

  private async loadContext(
    user: User,
    { today, locale }: ChatRequest,
  ): Promise<ChatContext> {
    const db = this.dataSource.manager;
    const { spaces, teams } = await this.spaces.getReach(db, user.id);
    const { library } = await this.libraryLoader.loadAll(db, spaces);
    return {
      library,
      teams,
      today,
      currency: user.currency,
      format: createFormat({ ...locale, unit: user.unit }),
      specFinder: this.variations,
    };
  }
}
