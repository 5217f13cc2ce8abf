import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CreditsController } from './credits.controller';
import { CreditsService } from './credits.service';
import { AiRequestEntity } from './entities/ai-request.entity';
import { CreditEntryEntity } from './entities/credit-entry.entity';
import { HoldsService } from './holds.service';

@Module({
  imports: [TypeOrmModule.forFeature([AiRequestEntity, CreditEntryEntity])],
  controllers: [CreditsController],
  providers: [CreditsService, HoldsService],
  exports: [HoldsService],
})
export class CreditsModule {}
