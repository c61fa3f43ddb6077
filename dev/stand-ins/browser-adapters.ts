import { showToast } from "@/components/ui/toast";
import { i18n } from "@/i18n/i18n";
import type { CrashReporter } from "@/lib/crash/crash-reporter";
import type { PhotoSource } from "@/lib/photos/photo-source";
import type { TokenVault } from "@/lib/session/token-vault";
import type { ShareSheet } from "@/lib/share/share-sheet";

const VAULT_KEY = "remada.session";

export const browserTokenVault: TokenVault = {
  read: async () => localStorage.getItem(VAULT_KEY),
  write: async (serializedSession) => localStorage.setItem(VAULT_KEY, serializedSession),
  clear: async () => localStorage.removeItem(VAULT_KEY),
};

export const clipboardShareSheet: ShareSheet = {
  shareText: async (text) => {
    await navigator.clipboard.writeText(text);
    showToast(i18n.t("common.copied"));
  },
};

export const consoleCrashReporter: CrashReporter = {
  setUser: () => {},
  reportError: console.error,
};

export const deniedPhotoSource: PhotoSource = { pickPhoto: async () => ({ status: "denied" }) };
