import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { Public } from '../auth/decorators/public.decorator';

@Controller('health')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  @Get()
  @Public()
  @ApiOkResponse({ description: 'The server and its database are answering.' })
  async check() {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
