import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { GalleryService } from '../services/files';

/** From this API level on, an app adds to the gallery without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

async function requestAddAccess(): Promise<boolean> {
  if (Platform.OS === 'android') {
    return (
      Platform.Version >= SCOPED_STORAGE_API_LEVEL ||
      (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) === RESULTS.GRANTED
    );
  }
  const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY);
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

/**
 * With add-only access on iOS, the library saves the image, cannot read it back, and rejects. A
 * failed save has the same `code`, but the `domain` of the Photos framework.
 */
function isReadBackError(error: unknown): boolean {
  const { code, domain } = error as { code?: string; domain?: string };
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
}

export const galleryService: GalleryService = {
  async saveImage({ uri }) {
    if (!(await requestAddAccess())) {
      return 'denied';
    }
    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
    } catch (error) {
      if (!isReadBackError(error)) {
        throw error;
      }
    }
    return 'saved';
  },
};
