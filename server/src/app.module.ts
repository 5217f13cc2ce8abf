import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './account/account.module';
import { AssistantModule } from './assistant/assistant.module';
import { AuthModule } from './auth/auth.module';
import { FailureFilter } from './common/filters/failure.filter';
import { JsonBodyInterceptor } from './common/interceptors/json-body.interceptor';
import { loggingOptions } from './common/logging';
import { validationPipe } from './common/validation';
import { CreditsModule } from './credits/credits.module';
import { DatabaseModule } from './database/database.module';
import { HealthModule } from './health/health.module';
import { MAILER, type Mailer } from './mail/mailer';
import { MODEL_CLIENT, type ModelClient } from './model/modelClient';
import { ResearchModule } from './research/research.module';
import { ScanModule } from './scan/scan.module';
import { type ServerSettings, SETTINGS } from './settings';
import { SharesModule } from './shares/shares.module';
import { SyncModule } from './sync/sync.module';
import { TeamsModule } from './teams/teams.module';
import { VariationsModule } from './variations/variations.module';

export interface AppParts {
  settings: ServerSettings;
  mailer: Mailer;
  modelClient: ModelClient | null;
}

@Module({
  imports: [
    DatabaseModule,
    AuthModule,
    AccountModule,
    SyncModule,
    TeamsModule,
    SharesModule,
    VariationsModule,
    CreditsModule,
    AssistantModule,
    ResearchModule,
    ScanModule,
    HealthModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: FailureFilter },
    { provide: APP_INTERCEPTOR, useClass: JsonBodyInterceptor },
    { provide: APP_PIPE, useValue: validationPipe },
  ],
})
export class AppModule {
  static forRoot({ settings, mailer, modelClient }: AppParts): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [LoggerModule.forRoot(loggingOptions(settings))],
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: MAILER, useValue: mailer },
        { provide: MODEL_CLIENT, useValue: modelClient },
      ],
      exports: [SETTINGS, MAILER, MODEL_CLIENT],
    };
  }
}
