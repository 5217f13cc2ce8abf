import type { Photo, PhotoPicker } from '../../../services/device/types';
import { element } from '../dom';
import { isOn } from '../switches';
import { chooseFile } from './chooseFile';

const MIME_TYPE = 'image/jpeg';

async function reduceImage(file: File, maxSide: number): Promise<Photo> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = element('canvas', { width, height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const [, base64 = ''] = canvas.toDataURL(MIME_TYPE, 0.8).split(',');
  return { base64, mimeType: MIME_TYPE, width, height };
}

/** A file chooser stands in for both the camera and the library. */
export const photos: PhotoPicker = {
  async pickPhoto(_source, maxSide) {
    if (isOn('deny-permissions')) {
      return { status: 'permission-denied' };
    }
    const file = await chooseFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    try {
      return { status: 'picked', photo: await reduceImage(file, maxSide) };
    } catch {
      return { status: 'unreadable' };
    }
  },
};
