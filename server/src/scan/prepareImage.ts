import {
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import sharp from 'sharp';
import {
  IMAGE_TOO_LARGE_MESSAGE,
  IMAGE_UNREADABLE_MESSAGE,
  SCAN_LIMITS,
} from '../../../shared/api/scan';

const JPEG_QUALITY = 90;

// The operation cache would keep uploads in memory after their request.
sharp.cache(false);
// Uploads are untrusted, so every other decoder (SVG, TIFF, HEIF) is disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});

function throwUnreadable(): never {
  throw new UnsupportedMediaTypeException(IMAGE_UNREADABLE_MESSAGE);
}

/** Reads only the header. Throws a 415 for an unsupported format, and a 413 for oversized dimensions. */
export async function validateImage(image: Buffer) {
  if (image.length === 0) {
    throwUnreadable();
  }
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (Math.max(width, height) > SCAN_LIMITS.imageSide) {
    throw new PayloadTooLargeException(IMAGE_TOO_LARGE_MESSAGE);
  }
}

/** Returns a reduced JPEG without metadata. The EXIF orientation is applied, since a model may ignore it. */
export const normalizeImage = (image: Buffer) =>
  sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(SCAN_LIMITS.reducedSide, SCAN_LIMITS.reducedSide, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadable);
