import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentUserId } from '../store/store';

const PREFIX = 'lampion.account.';
const VISITOR = 'visitor';

const keyOf = (name) => `${PREFIX}${currentUserId() ?? VISITOR}.${name}`;

/** AsyncStorage as seen by whoever is signed in now. Sign-out wipes all of it. */
export const accountStorage = {
  getItem: (name) => AsyncStorage.getItem(keyOf(name)),
  setItem: (name, text) => AsyncStorage.setItem(keyOf(name), text),
  removeItem: (name) => AsyncStorage.removeItem(keyOf(name)),
};

export const readStored = async (name) => JSON.parse(await accountStorage.getItem(name));

export const writeStored = (name, value) =>
  value === null ? accountStorage.removeItem(name) : accountStorage.setItem(name, JSON.stringify(value));

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const wipeAccountStorage = async () => AsyncStorage.multiRemove(await keysUnder(PREFIX));

/** What someone kept as a visitor, such as searches and opened links, follows them into their account. */
export async function adoptVisitorStorage(userId) {
  const items = await AsyncStorage.multiGet(await keysUnder(PREFIX + VISITOR));
  for (const [key, text] of items.filter(([, stored]) => stored !== null)) {
    await AsyncStorage.setItem(key.replace(VISITOR, userId), text);
    await AsyncStorage.removeItem(key);
  }
}
