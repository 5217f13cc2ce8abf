import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LimitsModule } from '../limits/limits.module';
import { MailModule } from '../mail/mail.module';
import { User } from '../users/entities/user.entity';
import { AuthController } from './auth.controller';
import { CodesService } from './codes.service';
import { ConfirmationService } from './confirmation.service';
import { MailedCode } from './entities/mailed-code.entity';
import { Session } from './entities/session.entity';
import { BearerGuard } from './guards/bearer.guard';
import { PasswordResetService } from './password-reset.service';
import { SecretsService } from './secrets.service';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([User, Session, MailedCode]),
    LimitsModule,
    MailModule,
  ],
  controllers: [AuthController],
  providers: [
    CodesService,
    ConfirmationService,
    PasswordResetService,
    SecretsService,
    SessionsService,
    SignInService,
    { provide: APP_GUARD, useClass: BearerGuard },
  ],
  exports: [SecretsService],
})
export class AuthModule {}
