import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { photos } from './photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(),
  },
}));

const MAX_SIDE = 1000;
const JPEG_ASSET = { base64: '/9j/4AAQ', width: 750, height: 1000 };

beforeEach(() => jest.resetAllMocks());

function pickFromLibrary(response) {
  launchImageLibrary.mockResolvedValue(response);
  return photos.pickPhoto('library', MAX_SIDE);
}

test('the camera does not open without permission', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await photos.pickPhoto('camera', MAX_SIDE)).toEqual({
    status: 'permission-denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('the camera is asked for a reduced, re-encoded image', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue({ assets: [JPEG_ASSET] });
  await photos.pickPhoto('camera', MAX_SIDE);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({
      maxWidth: MAX_SIDE,
      maxHeight: MAX_SIDE,
      quality: 0.8,
    }),
  );
});

test('the library requests no permission', async () => {
  await pickFromLibrary({ didCancel: true });
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('the MIME type comes from the bytes', async () => {
  expect(
    await pickFromLibrary({ assets: [{ ...JPEG_ASSET, type: 'image/heic' }] }),
  ).toEqual({
    status: 'picked',
    photo: { ...JPEG_ASSET, mimeType: 'image/jpeg' },
  });
});

test.each([
  ['unconverted HEIC', { base64: 'AAAAGGZ0eXBoZWlj' }],
  ['unreduced', { width: 4000 }],
  ['undecodable', { width: -1, height: -1 }],
])('an %s image is unreadable', async (_name, overrides) => {
  expect(
    await pickFromLibrary({ assets: [{ ...JPEG_ASSET, ...overrides }] }),
  ).toEqual({ status: 'unreadable' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission-denied'],
  [{ errorCode: 'camera_unavailable' }, 'no-camera'],
  [{ errorCode: 'others' }, 'unreadable'],
])('the response %j has status %s', async (response, status) => {
  expect(await pickFromLibrary(response)).toEqual({ status });
});
