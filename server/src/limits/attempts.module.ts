import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AttemptsService } from './attempts.service';
import { AttemptCount } from './entities/attempt-count.entity';

@Module({
  imports: [TypeOrmModule.forFeature([AttemptCount])],
  providers: [AttemptsService],
  exports: [AttemptsService],
})
export class AttemptsModule {}
