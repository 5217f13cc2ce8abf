import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';

/** The build copies the fonts to the same relative path. */
const FONTS_DIRECTORY = path.join(__dirname, '../../../assets/fonts');

export const serveFonts = (app: NestExpressApplication) =>
  app.useStaticAssets(FONTS_DIRECTORY, {
    prefix: '/fonts',
    redirect: false,
    setHeaders: response =>
      response.setHeader('Cache-Control', 'public, max-age=2592000'),
  });
