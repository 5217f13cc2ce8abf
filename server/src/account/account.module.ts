import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { LimitsModule } from '../limits/limits.module';
import { AccountDeletionService } from './account-deletion.service';
import { AccountController } from './account.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [AuthModule, LimitsModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, ProfileService],
  exports: [AccountDeletionService],
})
export class AccountModule {}
