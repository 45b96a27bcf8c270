import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';

import { createKeyValueStore, secureStore } from '@/adapters/storage';
import { SECURE_KEYS } from '@/constants/storageKeys';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
// The real setItemAsync validates the key. The constant comes from the native module.
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(jest.requireActual('expo-secure-store').setItemAsync),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

const USER_ID = '0b9c4c1e-7a53-4d0c-9f0e-2f6f1d3a8b77';

it('opens the same database on every launch', async () => {
  await createKeyValueStore().setMany({ 'user/1/account': 'ciphertext' });

  const values = await createKeyValueStore().getMany(['user/1/account']);

  expect(values).toEqual({ 'user/1/account': 'ciphertext' });
});

it.each([SECURE_KEYS.deviceKey, SECURE_KEYS.signIn, SECURE_KEYS.getAccountKeys(USER_ID)])(
  "passes the secure store's key validation with %s",
  async (key) => {
    await expect(secureStore.setItem(key, 'secret')).resolves.toBeUndefined();
  },
);

it('keeps a secret from being restored to another iPhone', async () => {
  await secureStore.setItem('device-key', 'secret');

  expect(setItemAsync).toHaveBeenLastCalledWith('device-key', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
