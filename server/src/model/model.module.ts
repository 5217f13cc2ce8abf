import { Module } from '@nestjs/common';
import { CreditsModule } from '../credits/credits.module';
import { LimitsModule } from '../limits/limits.module';
import { ModelService } from './model.service';

@Module({
  imports: [CreditsModule, LimitsModule],
  providers: [ModelService],
  exports: [ModelService],
})
export class ModelModule {}
