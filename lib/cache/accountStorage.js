import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentUserId } from '../store/store';

const PREFIX = 'lampion.account.';

const keyOf = (name) => `${PREFIX}${currentUserId() ?? 'visitor'}.${name}`;

/** AsyncStorage as seen by whoever is signed in now. Sign-out wipes all of it. */
export const accountStorage = {
  getItem: (name) => AsyncStorage.getItem(keyOf(name)),
  setItem: (name, text) => AsyncStorage.setItem(keyOf(name), text),
  removeItem: (name) => AsyncStorage.removeItem(keyOf(name)),
};

export const readStored = async (name) => JSON.parse(await accountStorage.getItem(name));

export const writeStored = (name, value) =>
  value === null ? accountStorage.removeItem(name) : accountStorage.setItem(name, JSON.stringify(value));

export async function wipeAccountStorage() {
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)));
}
