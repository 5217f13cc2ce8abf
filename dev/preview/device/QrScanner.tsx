import { type ChangeEvent, useState } from 'react';
import type { QrScannerProps } from '../../../services/device/types';
import { isOn } from '../switches';

async function decodeQrImage(file: File) {
  const { default: jsQR } = await import('jsqr');
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data;
}

/** Decodes a chosen image file in place of camera frames. */
export function QrScanner({ onScan, renderFailure }: QrScannerProps) {
  const [decodeFailed, setDecodeFailed] = useState(false);

  async function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (!file) {
      return;
    }
    const text = await decodeQrImage(file).catch(() => undefined);
    target.value = '';
    setDecodeFailed(!text);
    if (text) {
      onScan(text);
    }
  }

  if (isOn('deny-permissions')) {
    return renderFailure('permission-denied');
  }
  return (
    <label className="scanner">
      {decodeFailed
        ? 'That image has no QR code. Choose another.'
        : 'The preview has no camera. Choose an image of a QR code.'}
      <input
        type="file"
        accept="image/*"
        aria-label="QR code image"
        onChange={handleChange}
      />
    </label>
  );
}
