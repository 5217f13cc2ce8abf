import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { FailureDto } from './dto/failure.dto';

export function serveOpenApi(app: INestApplication) {
  const outline = new DocumentBuilder()
    .setTitle('Pourbook API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'The request was refused, or failed.',
      type: FailureDto,
    })
    .build();
  const describe = () =>
    SwaggerModule.createDocument(app, outline, { extraModels: [FailureDto] });
  SwaggerModule.setup('openapi', app, describe, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
