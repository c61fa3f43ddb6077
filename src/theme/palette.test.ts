import { expect, test } from "vitest";

import { darkPalette, lightPalette } from "./palette";

function getLuminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), "hex")].map((byte) =>
    byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("every %s text colour has a contrast of 4.5 on every opaque surface", (_name, palette) => {
  for (const color of ["text", "muted", "link", "good", "caution", "bad"]) {
    for (const background of [
      ...palette.sky,
      palette.surface,
      palette.field,
      ...Object.values(palette.fills),
    ]) {
      expect(
        getContrast(palette[color], background),
        `${color} on ${background}`,
      ).toBeGreaterThanOrEqual(4.5);
    }
  }
});
