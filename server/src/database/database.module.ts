import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { type ServerSettings, SETTINGS } from '../settings';
import { migrate } from './migrate';
import { migrations } from './migrations';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: (settings: ServerSettings) => ({
        type: 'postgres',
        url: settings.databaseUrl,
        applicationName: 'pourbook',
        connectTimeoutMS: 10_000,
        toRetry: () => false,
        installExtensions: false,
        autoLoadEntities: true,
        migrations,
      }),
    }),
  ],
  providers: [
    { provide: Symbol('Migrated'), inject: [DataSource], useFactory: migrate },
  ],
})
export class DatabaseModule {}
