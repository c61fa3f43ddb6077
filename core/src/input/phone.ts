import { parsePhoneNumberFromString } from "libphonenumber-js";

const DEFAULT_COUNTRY = "BR";
const MIN_BRAZILIAN_DIGIT_COUNT = 10;

/** Returns `text` in E.164 form, or null if it is not a complete phone number. */
export function normalizePhone(text: string): string | null {
  // People dial abroad with 00, which Brazil's numbering plan reads as a carrier prefix.
  const phone = parsePhoneNumberFromString(text.replace(/^00/, "+"), DEFAULT_COUNTRY);
  if (!phone?.isValid()) return null;
  const lacksAreaCode =
    phone.country === DEFAULT_COUNTRY && phone.nationalNumber.length < MIN_BRAZILIAN_DIGIT_COUNT;
  return lacksAreaCode ? null : phone.number;
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === DEFAULT_COUNTRY ? phone.formatNational() : phone.formatInternational();
}
