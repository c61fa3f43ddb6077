import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Language, LANGUAGES } from "@remada/core/api/profile";
import { getLocales } from "expo-localization";
import { create } from "zustand";

import { DEFAULT_LANGUAGE, i18n } from "@/i18n/i18n";

const STORAGE_KEY = "remada.language";

type LanguageState = {
  chosenLanguage?: Language;
  profileLanguage?: Language;
  deviceLanguage?: Language;
};

const useLanguageStore = create<LanguageState>(() => ({}));

function selectLanguage({
  chosenLanguage,
  profileLanguage,
  deviceLanguage,
}: LanguageState): Language {
  return chosenLanguage ?? profileLanguage ?? deviceLanguage ?? DEFAULT_LANGUAGE;
}

useLanguageStore.subscribe((state) => void i18n.changeLanguage(selectLanguage(state)));

function toLanguage(code: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === code);
}

export function useLanguage(): Language {
  return useLanguageStore(selectLanguage);
}

export async function restoreLanguage(): Promise<void> {
  const deviceLanguage = getLocales()
    .map((locale) => toLanguage(locale.languageCode))
    .find(Boolean);
  const storedCode = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useLanguageStore.setState({ deviceLanguage, chosenLanguage: toLanguage(storedCode) });
}

export async function chooseLanguage(chosenLanguage: Language): Promise<void> {
  useLanguageStore.setState({ chosenLanguage });
  await AsyncStorage.setItem(STORAGE_KEY, chosenLanguage);
}

export function setProfileLanguage(profileLanguage: Language | undefined): void {
  useLanguageStore.setState({ profileLanguage });
}
