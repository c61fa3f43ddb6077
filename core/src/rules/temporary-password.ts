// Each alphabet's length divides 256. The letters rarely spell a rude word in either language.
const CONSONANTS = "bdjkmsvz";
const VOWELS = "aeio";
const DIGITS = "23456789";

export const TEMPORARY_PASSWORD_BYTE_COUNT = 8;

function toSyllable(byte: number): string {
  return CONSONANTS.charAt(byte % 8) + VOWELS.charAt(Math.floor(byte / 8) % 4);
}

/** Turns 8 random bytes into a password that is easy to dictate, such as "bakemi-turane-47". */
export function formatTemporaryPassword(randomBytes: Uint8Array): string {
  const bytes = [...randomBytes];
  return [
    bytes.slice(0, 3).map(toSyllable),
    bytes.slice(3, 6).map(toSyllable),
    bytes.slice(6, 8).map((byte) => DIGITS.charAt(byte % 8)),
  ]
    .map((group) => group.join(""))
    .join("-");
}
