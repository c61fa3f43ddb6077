import { expect, test } from "vitest";

import { formatTemporaryPassword } from "./temporary-password";

test("each byte selects one syllable or digit", () => {
  expect(formatTemporaryPassword(Uint8Array.of(0, 9, 18, 27, 36, 255, 0, 255))).toBe(
    "badeji-komazo-29",
  );
});
