import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { SyncModule } from '../sync/sync.module';
import { PublishedSpecRow } from './entities/published-spec.entity';
import { SpecCollection } from './entities/spec-collection.entity';
import { SpecCatalogService } from './spec-catalog.service';
import { VariationsController } from './variations.controller';
import { VariationsService } from './variations.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([SpecCollection, PublishedSpecRow]),
    SyncModule,
  ],
  controllers: [VariationsController],
  providers: [SpecCatalogService, VariationsService],
  exports: [VariationsService],
})
export class VariationsModule {}
