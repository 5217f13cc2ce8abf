import { constants } from 'node:zlib';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule, type AppParts } from './app.module';
import { endKeepAliveOnShutdown } from './common/endKeepAliveOnShutdown';
import { serveOpenApi } from './common/openApi';
import { serveFonts } from './pages/fonts';

const PREFLIGHT_SECONDS = 7_200;

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** The API, configured and migrated but not yet listening. */
export async function createApp(
  parts: AppParts,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(parts),
    { bodyParser: false, abortOnError: false, logger: false },
  );
  app.useLogger(app.get(Logger));
  app.set('trust proxy', parts.settings.trustProxy);
  app.set('public url', parts.settings.publicUrl);
  app.set('etag', false);
  app.use(endKeepAliveOnShutdown(app.getHttpServer()));
  app.use(helmet(), forbidCaching);
  app.enableCors({
    origin: parts.settings.allowedOrigins,
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_SECONDS,
  });
  app.use(
    compression({
      level: constants.Z_BEST_SPEED,
      brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    }),
  );
  serveFonts(app);
  serveOpenApi(app);
  return app;
}
