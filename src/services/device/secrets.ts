import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../storage';

const service = 'app.lastdrop.ai-key';

export const secrets: SecretStore = {
  async get() {
    const stored = await getGenericPassword({ service });
    return stored ? stored.password : undefined;
  },

  async set(secret) {
    const stored = await setGenericPassword('lastdrop', secret, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not take the key.');
    }
  },

  async remove() {
    await resetGenericPassword({ service });
  },
};
