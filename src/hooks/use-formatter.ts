import { type Formatter, formatters } from "@/i18n/formatters";
import { useLanguage } from "@/store/language-store";

export function useFormatter(): Formatter {
  return formatters[useLanguage()];
}
