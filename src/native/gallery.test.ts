import { device, nativeModules, setPlatform } from '../../test/native/nativeModules';
import { galleryService } from './gallery';

const FILE = { uri: 'file:///cache/Farm.png', mimeType: 'image/png' };
const IOS_PERMISSION = 'ios.permission.PHOTO_LIBRARY_ADD_ONLY';
const ANDROID_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const { saveToCameraRoll } = nativeModules.RNCCameraRoll;

describe('on iOS', () => {
  test('an image is saved with add-only access and to no album', async () => {
    device.permissions[IOS_PERMISSION] = 'granted';
    expect(await galleryService.saveImage(FILE)).toBe('saved');
    expect(saveToCameraRoll).toHaveBeenCalledWith(FILE.uri, { type: 'photo', album: '' });
  });

  test('a denial saves nothing', async () => {
    expect(await galleryService.saveImage(FILE)).toBe('denied');
    expect(saveToCameraRoll).not.toHaveBeenCalled();
  });

  test('a failure to read the saved image back counts as saved', async () => {
    device.permissions[IOS_PERMISSION] = 'granted';
    saveToCameraRoll.mockRejectedValueOnce({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' });
    expect(await galleryService.saveImage(FILE)).toBe('saved');
  });

  test('a failure of the Photos framework rejects', async () => {
    device.permissions[IOS_PERMISSION] = 'granted';
    const error = { code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' };
    saveToCameraRoll.mockRejectedValueOnce(error);
    await expect(galleryService.saveImage(FILE)).rejects.toBe(error);
  });
});

describe('on Android', () => {
  test('API level 29 saves without a permission request', async () => {
    setPlatform('android', 29);
    expect(await galleryService.saveImage(FILE)).toBe('saved');
    expect(nativeModules.RNPermissions.request).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'saved'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
  ])('API level 28 with storage access %s gives %s', async (status, expectedResult) => {
    setPlatform('android', 28);
    device.permissions[ANDROID_PERMISSION] = status;
    expect(await galleryService.saveImage(FILE)).toBe(expectedResult);
  });

  test('a failed save rejects', async () => {
    setPlatform('android');
    const error = { code: 'E_UNABLE_TO_SAVE' };
    saveToCameraRoll.mockRejectedValueOnce(error);
    await expect(galleryService.saveImage(FILE)).rejects.toBe(error);
  });
});
