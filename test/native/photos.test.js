import { draftPhotoStore } from '../../src/platform/draftPhotoStore.js';
import { photoPicker } from '../../src/platform/photoPicker.js';
import { imagePickerModule, photoSystem } from '../support/native/photoSystem.js';

jest.mock('expo-file-system', () => jest.requireActual('../support/native/photoSystem.js').fileSystemModule);
jest.mock(
  'expo-image-picker',
  () => jest.requireActual('../support/native/photoSystem.js').imagePickerModule,
);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../support/native/photoSystem.js').imageManipulatorModule,
);

const JPEG_BYTES = Buffer.from('ffd8ffe000040000ffda00020102ffd9', 'hex');
const PHOTO = { bytes: JPEG_BYTES, mimeType: 'image/jpeg', width: 8000, height: 6000 };

const pickPhoto = (request) =>
  photoPicker.pickPhoto({ source: 'library', cameraType: 'back', purpose: 'identity', ...request });

beforeEach(() => {
  jest.clearAllMocks();
  photoSystem.reset();
});

describe('photoPicker', () => {
  afterEach(() => {
    expect([...photoSystem.files.keys()].filter((uri) => uri.startsWith('/cache'))).toEqual([]);
    expect(photoSystem.unreleasedCount).toBe(0);
  });

  test.each([
    ['48 megapixels', {}, 'identity', 'jpeg', '1600x1200'],
    ['a portrait', { width: 3000, height: 4000 }, 'public', 'jpeg', '600x800'],
    ['a small PNG', { mimeType: 'image/png', width: 500, height: 400 }, 'identity', 'webp', '500x400'],
    ['HEIC', { mimeType: 'image/heic', bytes: Buffer.from('....ftypheic') }, 'identity', 'jpeg', '1600x1200'],
  ])('converts %s without asking for a permission', async (_, fields, purpose, format, expectedSize) => {
    photoSystem.selection = { ...PHOTO, ...fields };
    expect(await pickPhoto({ purpose })).toBe(`data:image/${format};base64,${btoa(expectedSize)}`);
    expect(imagePickerModule.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    [{ bytes: JPEG_BYTES.subarray(0, -2) }, 'image-truncated'],
    [{ width: 12_000, height: 9000 }, 'image-too-many-pixels'],
    [{ bytes: Buffer.from('text'), width: -1, height: -1 }, 'image-unreadable'],
  ])('refuses bad file %#', async (fields, code) => {
    photoSystem.selection = { ...PHOTO, ...fields };
    await expect(pickPhoto()).rejects.toMatchObject({ code });
  });

  test('refuses a document without deleting it', async () => {
    photoSystem.selection = { type: null, bytes: '%PDF' };
    await expect(pickPhoto()).rejects.toMatchObject({ code: 'image-unreadable' });
    expect(photoSystem.files.has('/documents/original')).toBe(true);
  });

  test('opens the requested camera, and cancellation resolves to null', async () => {
    expect(await pickPhoto({ source: 'camera', cameraType: 'front' })).toBeNull();
    expect(imagePickerModule.launchCameraAsync).toHaveBeenCalledWith({
      cameraType: 'front',
      mediaTypes: ['images'],
      quality: 1,
    });
  });

  test.each([
    [{ isCameraGranted: false }, 'camera', 'camera-denied'],
    [{ launchErrorCode: 'ERR_USER_REJECTED_PERMISSIONS' }, 'camera', 'camera-denied'],
    [{ launchErrorCode: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' }, 'camera', 'camera-unavailable'],
    [{ launchErrorCode: 'ERR_FAILED_TO_READ_IMAGE' }, 'library', 'image-unreadable'],
  ])('with %j, the %s rejects with %s', async (state, source, code) => {
    Object.assign(photoSystem, state);
    await expect(pickPhoto({ source })).rejects.toMatchObject({ code });
  });
});

test('draftPhotoStore replaces a photo, and deletes every draft except the kept one', async () => {
  await draftPhotoStore.deletePhotos();
  await draftPhotoStore.savePhoto('earlier', 'selfie', 'data:1');
  await draftPhotoStore.savePhoto('current', 'selfie', 'data:2');
  await draftPhotoStore.savePhoto('current', 'selfie', 'data:3');

  await draftPhotoStore.deletePhotos({ keptDraftId: 'current' });
  expect(await draftPhotoStore.loadPhoto('earlier', 'selfie')).toBeNull();
  expect(await draftPhotoStore.loadPhoto('current', 'selfie')).toBe('data:3');

  photoSystem.files.set('/cache/ImagePicker/abandoned.jpg', 'capture');
  await draftPhotoStore.deletePhotos();
  expect(photoSystem.files.size).toBe(0);
});
