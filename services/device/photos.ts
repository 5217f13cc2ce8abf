import {
  type Asset,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import type { PhotoPicker, PhotoResult } from './types';

const FAILURE_BY_ERROR_CODE = {
  permission: 'permission-denied',
  camera_unavailable: 'no-camera',
  others: 'unreadable',
} as const;

/** `Asset.type` is unreliable: Android converts HEIC and WebP to JPEG, but reports the original type. */
const BASE64_SIGNATURES = [
  { prefix: '/9j/', mimeType: 'image/jpeg' },
  { prefix: 'iVBORw0KGg', mimeType: 'image/png' },
  { prefix: 'R0lGOD', mimeType: 'image/gif' },
];

/** The picker never asks: without access, it fails on Android and shows a black viewfinder on iOS. */
const requestCameraAccess = async () =>
  VisionCamera.cameraPermissionStatus === 'authorized' ||
  VisionCamera.requestCameraPermission();

function toPhotoResult(
  { base64, width = 0, height = 0 }: Asset,
  maxSide: number,
): PhotoResult {
  const mimeType = BASE64_SIGNATURES.find(({ prefix }) =>
    base64?.startsWith(prefix),
  )?.mimeType;
  // If Android cannot decode a file, the picker returns the original, with its EXIF data.
  const isReduced =
    Math.min(width, height) > 0 && Math.max(width, height) <= maxSide;
  return base64 && mimeType && isReduced
    ? { status: 'picked', photo: { base64, mimeType, width, height } }
    : { status: 'unreadable' };
}

/** The system's library picker needs no permission on either platform. */
export const photos: PhotoPicker = {
  async pickPhoto(source, maxSide) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return { status: 'permission-denied' };
    }
    const options: OptionsCommon = {
      mediaType: 'photo',
      maxWidth: maxSide,
      maxHeight: maxSide,
      // Below 1, even a small image is re-encoded, which drops its location and converts HEIC to JPEG.
      quality: 0.8,
      includeBase64: true,
    };
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(options);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    return errorCode
      ? { status: FAILURE_BY_ERROR_CODE[errorCode] }
      : toPhotoResult(assets?.[0] ?? {}, maxSide);
  },
};
