import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../files';
import { hasCode } from './nativeError';

const ANDROID_10 = 29;

/** iOS asks by itself while saving, and from Android 10 there is nothing to ask. */
async function askToWritePhotos() {
  if (Platform.OS !== 'android' || Platform.Version >= ANDROID_10) {
    return true;
  }
  const answer = await PermissionsAndroid.request(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  return answer === 'granted';
}

const wasDenied = (error: unknown) =>
  hasCode(
    error,
    'E_PHOTO_LIBRARY_AUTH_DENIED',
    'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
  );

// With add-only access on iOS, the library saves and then fails to read the
// photo back. A real failure has the same code, but the system's own message.
const wasSavedUnseen = (error: unknown) =>
  hasCode(error, 'E_UNABLE_TO_SAVE') &&
  error.message === 'Unknown error from a native module';

export const sharing: Sharing = {
  async share({ uri, type }) {
    await Share.open({ url: uri, type, failOnCancel: false });
  },

  async saveToPhotos({ uri, type }) {
    if (!(await askToWritePhotos())) {
      return 'denied';
    }
    try {
      // Naming an album would need leave to read the whole library.
      await CameraRoll.saveAsset(uri, {
        type: type === 'video/mp4' ? 'video' : 'photo',
      });
    } catch (error) {
      if (wasDenied(error)) {
        return 'denied';
      }
      if (!wasSavedUnseen(error)) {
        throw error;
      }
    }
    return 'saved';
  },

  openSystemSettings: () => Linking.openSettings(),
};
