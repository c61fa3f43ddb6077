import * as SecureStore from "expo-secure-store";

import type { TokenVault } from "./token-vault";

const VAULT_KEY = "remada.session";
// The background task reads the token while the phone is locked. Backups must not carry it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(VAULT_KEY, OPTIONS),
  write: (serializedSession) => SecureStore.setItemAsync(VAULT_KEY, serializedSession, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(VAULT_KEY, OPTIONS),
};
