import type { Language } from "@remada/core/api/profile";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import * as accounts from "./messages/accounts";
import * as booking from "./messages/booking";
import * as common from "./messages/common";
import * as conditions from "./messages/conditions";
import * as errors from "./messages/errors";
import * as notices from "./messages/notices";
import * as timetable from "./messages/timetable";

export const DEFAULT_LANGUAGE: Language = "pt";

const en = {
  ...common.en,
  ...errors.en,
  ...accounts.en,
  ...booking.en,
  ...timetable.en,
  ...conditions.en,
  ...notices.en,
};
const pt = {
  ...common.pt,
  ...errors.pt,
  ...accounts.pt,
  ...booking.pt,
  ...timetable.pt,
  ...conditions.pt,
  ...notices.pt,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type Messages = { [key: string]: string | Messages };

// CLDR puts 0 in Portuguese's singular category, but Brazilians write "0 aulas".
function addPluralZeroForms(messages: Messages): Messages {
  const result: Messages = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === "string" ? value : addPluralZeroForms(value);
    if (key.endsWith("_other")) result[key.replace(/_other$/, "_zero")] = value;
  }
  return result;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en }, pt: { translation: addPluralZeroForms(pt) } },
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});
