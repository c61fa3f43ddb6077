import AsyncStorage from "@react-native-async-storage/async-storage";

/** Every AsyncStorage key that holds a user's data starts with this prefix. */
export const USER_KEY_PREFIX = "remada.user.";

export async function clearUserStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => key.startsWith(USER_KEY_PREFIX));
  await Promise.all(userKeys.map((key) => AsyncStorage.removeItem(key)));
}
