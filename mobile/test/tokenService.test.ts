import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { clearTokens, loadTokens, saveTokens } from '../src/services/token.service';
import { signIn } from '../src/store/sessionThunks';
import { persistor, store } from '../src/store/store';

const TOKENS = { accessToken: 'secret-access', refreshToken: 'secret-refresh' };

test('saved tokens are read back from the secure store', async () => {
  await saveTokens(TOKENS);

  expect(await loadTokens()).toEqual(TOKENS);
  expect(await SecureStore.getItemAsync('nahar.tokens')).toContain(TOKENS.refreshToken);
});

test('cleared tokens are gone', async () => {
  await saveTokens(TOKENS);
  await clearTokens();

  expect(await loadTokens()).toBeNull();
});

test('signing in writes no token to AsyncStorage', async () => {
  await store.dispatch(signIn({ ...TOKENS, user: { id: 'user-1' } }));
  await persistor.flush();

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain('user-1');
  expect(storedText).not.toContain('secret');
});
