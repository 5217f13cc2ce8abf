import { Module } from '@nestjs/common';
import { ModelModule } from '../model/model.module';
import { ScanController } from './scan.controller';

@Module({ imports: [ModelModule], controllers: [ScanController] })
export class ScanModule {}
