import { Module } from '@nestjs/common';
import { ModelModule } from '../model/model.module';
import { ResearchController } from './research.controller';

@Module({
  imports: [ModelModule],
  controllers: [ResearchController],
})
export class ResearchModule {}
