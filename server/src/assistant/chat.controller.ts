import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Caller } from '../auth/decorators/caller.decorator';
import { DisconnectSignal } from '../common/disconnect-signal.decorator';
import { IdParam } from '../common/id-param.decorator';
import { User } from '../users/entities/user.entity';
import { ChatHistoryService } from './chat-history.service';
import { ChatService } from './chat.service';
import { ChatHistoryPageDto, ChatReplyDto } from './dto/replies.dto';
import {
  ChatHistoryQueryDto,
  ChatRequestDto,
  ProposalStatusChangeDto,
} from './dto/requests.dto';

@Controller('ai/chat')
export class ChatController {
  constructor(
    private readonly chat: ChatService,
    private readonly history: ChatHistoryService,
  ) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    type: ChatReplyDto,
    description: 'The reply and its proposals. The library is unchanged.',
  })
  sendMessage(
    @Caller() user: User,
    @Body() request: ChatRequestDto,
    @DisconnectSignal() signal: AbortSignal,
  ) {
    return this.chat.sendMessage(user, request, signal);
  }

  @Get()
  @ApiOkResponse({
    type: ChatHistoryPageDto,
    description: 'One page of the caller’s messages.',
  })
  getHistory(@Caller() user: User, @Query() { before }: ChatHistoryQueryDto) {
    return this.history.getPage(user.id, { before });
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The caller’s messages are deleted.' })
  deleteHistory(@Caller() user: User) {
    return this.history.deleteHistory(user.id);
  }

  @Patch('actions/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description:
      'The proposal’s status is recorded. The app applies the proposal itself.',
  })
  setProposalStatus(
    @Caller() user: User,
    @IdParam('id') proposalId: string,
    @Body() { status }: ProposalStatusChangeDto,
  ) {
    return this.history.setProposalStatus(user.id, proposalId, status);
  }
}
