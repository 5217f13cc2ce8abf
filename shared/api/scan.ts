import { z } from 'zod';
import { recipeDraftSchema } from '../review/recipeDraft';
import type { AiReply, AiRequest } from './credits';

const MAX_IMAGE_MEGABYTES = 6;

export const SCAN_LIMITS = {
  /** In base64 characters, which hold three bytes for every four. */
  imageLength: (MAX_IMAGE_MEGABYTES * 1024 * 1024 * 4) / 3,
  /** In pixels. The server refuses an image with a longer side. */
  imageSide: 8_000,
  /** In pixels. The app and the server both reduce an image to this. */
  reducedSide: 1_568,
} as const;

export const IMAGE_TOO_LARGE_MESSAGE = `That image is too large. Use one of at most ${MAX_IMAGE_MEGABYTES} MB and ${SCAN_LIMITS.imageSide} pixels a side.`;
export const IMAGE_UNREADABLE_MESSAGE =
  'That file couldn’t be read as a photo. Use a JPEG, PNG or WebP image.';
export const NO_RECIPE_MESSAGE =
  'No recipe was found in that photo. No credits were used.';

export interface ScanRequest extends AiRequest {
  /** A JPEG, PNG, WebP or GIF file, in base64. */
  image: string;
}

export const scanResultSchema = z.object({
  draft: recipeDraftSchema,
  /** How many recipes the image shows. `draft` is only one of them. */
  recipeCount: z.int().min(1),
});

export type ScanResult = z.infer<typeof scanResultSchema>;
export type ScanReply = ScanResult & AiReply;
