import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.karatline.app.tokens';

export const tokenStorage = {
  loadTokens: async () => {
    const credentials = await getGenericPassword({ service });
    return credentials ? JSON.parse(credentials.password) : null;
  },
  saveTokens: tokens =>
    setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // A refresh can finish after the phone locks; a backup must not copy the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  clearTokens: () => resetGenericPassword({ service }),
};
