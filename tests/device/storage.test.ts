import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { keyValueStorage, secureStorage } from '../../src/services/device/expo/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ multiSet: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'afterFirstUnlock', setItemAsync: jest.fn() }));

test('stores a secret so that a background task can read it on a locked phone', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 'afterFirstUnlock' });
});

test('passes no empty batch to AsyncStorage', async () => {
  await keyValueStorage.multiSet([]);
  await keyValueStorage.multiSet([['cursor', '1']]);

  expect(jest.mocked(AsyncStorage.multiSet).mock.calls).toEqual([[[['cursor', '1']]]]);
});
