export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, panel: 16, sheet: 24, capsule: 999 } as const;

export const size = { target: 44, field: 48, button: 52, tabBar: 62, column: 640 } as const;

export const FADE_DURATION_MS = 180;

/** Centres content and caps its width on wide screens. */
export const centeredColumn = {
  width: "100%",
  maxWidth: size.column,
  alignSelf: "center",
} as const;
