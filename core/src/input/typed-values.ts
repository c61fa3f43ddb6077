// Each normalizer returns unrecognized text unchanged, so that the field's schema rejects it.

/** Lower-cases `text` and removes its accents. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

/** Accepts a decimal comma or point. Three decimals are rejected: "1.000" may mean a thousand. */
export function normalizeNumber(text: string): number | string {
  const candidate = text
    .trim()
    .replace(/^[−–-]\s*/, "-")
    .replace(",", ".");
  return /^[+-]?(\d+\.?\d{0,2}|\.\d{1,2})$/.test(candidate) ? Number(candidate) : text.trim();
}

/** Accepts 07:30, 7:30, 7.30, 7h30, 7h, 730 and 7, and returns HH:mm. */
export function normalizeTime(text: string): string {
  const match = /^(\d{1,2})(?:h|[:.h]?(\d{2})(?::00)?)?$/.exec(foldText(text));
  if (!match) return text.trim();
  const [, hours = "", minutes = "00"] = match;
  return `${hours.padStart(2, "0")}:${minutes}`;
}

const MONTH_PREFIXES = [
  ["jan"],
  ["fev", "feb"],
  ["mar"],
  ["abr", "apr"],
  ["mai", "may"],
  ["jun"],
  ["jul"],
  ["ago", "aug"],
  ["set", "sep"],
  ["out", "oct"],
  ["nov"],
  ["dez", "dec"],
];

function toMonthNumber(month: string): string {
  const index = MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(month.slice(0, 3)));
  return index < 0 ? month : String(index + 1);
}

function orderDateParts([first = "", second = "", third = ""]: string[]): [string, string, string] {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  return /^[a-z]/.test(first) ? [third, first, second] : [third, second, first];
}

/** Accepts day-first, year-first and named-month dates, and returns YYYY-MM-DD. */
export function normalizeDate(text: string): string {
  const parts = foldText(text)
    .replace(/[t\s]\d{1,2}:\d{2}.*$/, "")
    .split(/[\s,./-]+/)
    .filter((part) => part !== "" && part !== "de");
  if (parts.length !== 3) return text;
  const [year, month, day] = orderDateParts(parts);
  const fullYear = year.length === 2 ? `20${year}` : year;
  return `${fullYear}-${toMonthNumber(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
}
