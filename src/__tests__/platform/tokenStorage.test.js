import * as Keychain from 'react-native-keychain';
import { tokenStorage } from '../../platform/tokenStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/lib/commonjs/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'com.karatline.app.tokens';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('saves tokens for this device only, without a biometric prompt', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'tokens',
    JSON.stringify(TOKENS),
    {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

test.each([
  [{ password: JSON.stringify(TOKENS) }, TOKENS],
  [false, null],
])('loads the keychain entry %j as %j', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await tokenStorage.loadTokens()).toEqual(expected);
  expect(Keychain.getGenericPassword).toHaveBeenLastCalledWith({ service });
});

test('clears the entry that it saves', async () => {
  await tokenStorage.clearTokens();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
