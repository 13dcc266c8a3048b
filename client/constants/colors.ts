const LIGHT = {
  page: "#F8FAFC",
  card: "#FFFFFF",
  track: "#F1F5F9",
  border: "#E2E8F0",
  text: "#0F172A",
  secondary: "#475569",
  /** Too faint for the track. */
  muted: "#64748B",
  accent: "#15803D",
  accentTint: "#DCFCE7",
  hero: "#15803D",
  onHero: "#FFFFFF",
  saturday: "#1D4ED8",
  /** Sundays, holidays and errors. */
  danger: "#B91C1C",
  dangerTint: "#FEE2E2",
  warning: "#92400E",
  warningTint: "#FEF3C7",
  scrim: "rgba(15, 23, 42, 0.55)",
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

const DARK: Colors = {
  page: "#0F172A",
  card: "#1E293B",
  track: "#334155",
  border: "#334155",
  text: "#F8FAFC",
  secondary: "#CBD5E1",
  muted: "#94A3B8",
  accent: "#4ADE80",
  accentTint: "#14532D",
  hero: "#166534",
  onHero: "#FFFFFF",
  saturday: "#93C5FD",
  danger: "#FCA5A5",
  dangerTint: "#450A0A",
  warning: "#FCD34D",
  warningTint: "#451A03",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const COLORS = { light: LIGHT, dark: DARK };
export type Scheme = keyof typeof COLORS;

/** Above this luminance, white falls below the 3:1 that WCAG asks of an icon. */
const TOO_LIGHT_FOR_WHITE = 0.3;

/** Black or white, for an icon on a `#RRGGBB` colour of the city's. */
export function inkOn(colorHex: string): string {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
    const channel = parseInt(colorHex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > TOO_LIGHT_FOR_WHITE
    ? "#000000"
    : "#FFFFFF";
}

/** A `#RRGGBB` colour of the city's, faint enough to carry neutral text in either theme. */
export const tintOf = (colorHex: string): string => `${colorHex}26`;
