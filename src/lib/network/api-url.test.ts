import { expect, test } from "vitest";

import { requireApiUrl } from "./api-url";

test.each([undefined, "", "http://localhost:3000", "api.example.com"])(
  "a release build rejects %j",
  (url) => {
    expect(() => requireApiUrl(url, false)).toThrow("EXPO_PUBLIC_API_URL must be an https:// URL");
  },
);

test("a development build accepts HTTP", () => {
  expect(requireApiUrl("http://localhost:3000", true)).toBe("http://localhost:3000");
});

test("a trailing slash is removed", () => {
  expect(requireApiUrl("https://api.example.com/", false)).toBe("https://api.example.com");
});
