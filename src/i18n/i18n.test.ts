import { afterEach, expect, test, vi } from "vitest";

import { formatters } from "./formatters";
import { i18n } from "./i18n";

afterEach(() => vi.unstubAllGlobals());

function listPlaceholders(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== "string") return listPlaceholders(value, `${prefix}${key}.`);
    return key.endsWith("_zero") ? [] : [`${prefix}${key} ${value.match(/{{\w+}}/g)?.sort()}`];
  });
}

test.each([
  ["with", Intl.PluralRules],
  ["without", undefined],
])("Portuguese plurals are correct %s Intl.PluralRules", async (_description, PluralRules) => {
  vi.stubGlobal("Intl", Object.create(Intl, { PluralRules: { value: PluralRules } }));
  vi.resetModules();
  const t = (await import("./i18n")).i18n.getFixedT("pt");
  expect([0, 1, 2].map((count) => t("counts.lessons", { count }))).toEqual([
    "0 aulas",
    "1 aula",
    "2 aulas",
  ]);
});

test("both languages use the same placeholders in every message", () => {
  const [portuguese, english] = ["pt", "en"].map((language) =>
    listPlaceholders(i18n.getResourceBundle(language, "translation")),
  );
  expect(portuguese).toEqual(english);
});

test.each(["<b>&</b>", "$t(common.back)", "$&", "{{password}}"])(
  "the user text %j is inserted literally",
  (name) => {
    const message = i18n.getFixedT("en")("users.loginMessage", {
      name,
      email: "EMAIL",
      password: "PASSWORD",
    });
    expect(message).toBe(
      `Hi ${name}! Here is your login for the Remada app.\nEmail: EMAIL\nTemporary password: PASSWORD`,
    );
  },
);

test.each([
  ["pt", ["Quinta, 7 de janeiro", "7 jan. 2027, 23:30", "-0,08 m", "há 3 horas"]],
  ["en", ["Thursday, 7 January", "7 Jan 2027, 23:30", "-0.08 m", "3 hours ago"]],
])("dates and numbers are formatted in %s", (language, expected) => {
  const { formatDay, formatInstant, formatMetres, formatAge } = formatters[language];
  expect([
    formatDay("2027-01-07"),
    formatInstant("2027-01-08T02:30:00Z"),
    formatMetres(-0.08, 2),
    formatAge(3 * 3_600_000),
  ]).toEqual(expected);
});
