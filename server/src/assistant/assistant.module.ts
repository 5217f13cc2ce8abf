import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ModelModule } from '../model/model.module';
import { SyncModule } from '../sync/sync.module';
import { VariationsModule } from '../variations/variations.module';
import { ChatHistoryService } from './chat-history.service';
import { ChatController } from './chat.controller';
import { ChatService } from './chat.service';
import { ChatMessageEntity } from './entities/chat-message.entity';

@Module({
  imports: [
    TypeOrmModule.forFeature([ChatMessageEntity]),
    ModelModule,
    SyncModule,
    VariationsModule,
  ],
  controllers: [ChatController],
  providers: [ChatHistoryService, ChatService],
})
export class AssistantModule {}
