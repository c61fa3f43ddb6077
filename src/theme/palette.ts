const sharedColors = {
  accent: "#F08A3C",
  accentGradient: ["#F08A3C", "#F7B04A", "#FBCB7E"] as [string, string, string],
  ink: "#10232B",
  switchThumb: "#FFFFFF",
  scrim: "rgba(7, 20, 25, 0.55)",
};

export const lightPalette = {
  ...sharedColors,
  sky: ["#FDE9CF", "#E3F1F0"] as [string, string],
  panel: "rgba(255, 255, 255, 0.72)",
  surface: "#FFFFFF",
  field: "#FFFFFF",
  hairline: "rgba(16, 35, 43, 0.14)",
  outline: "#6B7F86",
  avatar: "#CFE8E8",
  text: "#10232B",
  muted: "#4A6068",
  link: "#8F4308",
  good: "#0B6247",
  caution: "#7D4A00",
  bad: "#A8231B",
  fills: { muted: "#E8ECEB", good: "#E0EEE8", caution: "#F6ECDB", bad: "#F8E6E3" },
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...sharedColors,
  sky: ["#071419", "#0C2730"],
  panel: "rgba(23, 51, 60, 0.72)",
  surface: "#17333C",
  field: "#0C2129",
  hairline: "rgba(244, 248, 248, 0.16)",
  outline: "#7C959C",
  avatar: "#28505C",
  text: "#F4F8F8",
  muted: "#A5BCC2",
  link: "#F7B04A",
  good: "#6FDDB4",
  caution: "#FBCB7E",
  bad: "#FFA398",
  fills: { muted: "#243D45", good: "#1D4244", caution: "#333F3C", bad: "#333A41" },
};

export type Tone = keyof Palette["fills"];
export type ForegroundColor = Tone | "text" | "link" | "ink";
