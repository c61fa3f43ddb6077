import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

const STORAGE_KEY = "remada.install-token";

export async function getInstallToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedToken) return storedToken;
  const token = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, token);
  return token;
}
