import { Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { ALLOWANCES } from './allowances';
import { AttemptsModule } from './attempts.module';
import { AttemptsService } from './attempts.service';

@Module({
  imports: [
    AttemptsModule,
    ThrottlerModule.forRootAsync({
      imports: [AttemptsModule],
      inject: [AttemptsService],
      useFactory: (storage: AttemptsService) => ({
        storage,
        throttlers: [ALLOWANCES.network],
      }),
    }),
  ],
  exports: [AttemptsModule],
})
export class LimitsModule {}
