import { expect, test } from "vitest";

import { formatTemporaryPassword } from "./temporary-password";

test("each byte selects one syllable or digit", () => {
  expect(formatTemporaryPassword(Uint8Array.of(0, 17, 34, 51, 68, 255, 0, 255))).toBe(
    "bacedi-fugazu-29",
  );
});
