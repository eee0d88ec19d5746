import { clamp } from "es-toolkit/math";
import { Dimensions } from "react-native";
import { palette } from "./palette.js";

export const colors = palette;

/** Each tone's `foreground` has a contrast of at least 4.5:1 on its `background`. */
export const tones = {
  green: { foreground: colors.greenDeep, background: colors.greenTint },
  amber: { foreground: colors.amberDeep, background: colors.amberTint },
  red: { foreground: colors.red, background: colors.redTint },
  blue: { foreground: colors.blue, background: colors.blueTint },
  neutral: { foreground: colors.text, background: colors.surfaceMuted },
  dark: { foreground: colors.textInverse, background: colors.text },
};

const DESIGN_WIDTH = 375;
const { width, height } = Dimensions.get("window");
const scaleFactor = clamp(Math.min(width, height) / DESIGN_WIDTH, 0.88, 1.08);

/** Scales `points` from `DESIGN_WIDTH` to this device's width. */
const scaleSize = (points) => Math.round(points * scaleFactor);

export const space = {
  xs: scaleSize(4),
  sm: scaleSize(6),
  md: scaleSize(12),
  lg: scaleSize(18),
  xl: scaleSize(24),
  xxl: scaleSize(36),
};

export const radius = { sm: 6, md: 12, lg: 18, xl: 24, round: 999 };

export const size = {
  border: 1,
  touchTarget: 44,
  control: Math.max(48, scaleSize(50)),
  iconSmall: scaleSize(14),
  icon: scaleSize(20),
  iconLarge: scaleSize(28),
  iconExtraLarge: scaleSize(42),
  badge: 18,
  iconCircle: scaleSize(58),
  thumbnail: scaleSize(52),
  photo: scaleSize(104),
  chart: scaleSize(170),
  tabBar: 64,
  splashIcon: 180,
  dialogMaxWidth: 360,
  contentMaxWidth: 640,
  tabletBreakpoint: 760,
  gridMaxWidth: 1040,
};

export const cardShadow = { boxShadow: `0 4px 14px ${colors.shadow}` };

export const opacity = { pressed: 0.8, disabled: 0.45 };

export const fonts = {
  medium: "Barlow_500Medium",
  bold: "Barlow_700Bold",
  extraBold: "Barlow_800ExtraBold",
};

const MIN_FONT_SIZE = 11;
const TABULAR_NUMBERS = { fontVariant: ["tabular-nums"] };

const createTextStyle = (fontFamily, points, overrides) => {
  const fontSize = Math.max(MIN_FONT_SIZE, scaleSize(points));
  const lineHeight = Math.round(fontSize * (points > 18 ? 1.2 : 1.35));
  return { fontFamily, fontSize, lineHeight, ...overrides };
};

export const typography = {
  display: createTextStyle(fonts.extraBold, 40, TABULAR_NUMBERS),
  priceLarge: createTextStyle(fonts.extraBold, 25, TABULAR_NUMBERS),
  price: createTextStyle(fonts.extraBold, 19, TABULAR_NUMBERS),
  headline: createTextStyle(fonts.extraBold, 24),
  title: createTextStyle(fonts.extraBold, 20),
  heading: createTextStyle(fonts.bold, 16),
  input: createTextStyle(fonts.medium, 16),
  body: createTextStyle(fonts.medium, 15),
  strong: createTextStyle(fonts.bold, 15, TABULAR_NUMBERS),
  label: createTextStyle(fonts.bold, 13),
  caption: createTextStyle(fonts.medium, 13, { color: colors.textMuted }),
  tag: createTextStyle(fonts.bold, 12, TABULAR_NUMBERS),
  tab: createTextStyle(fonts.bold, 11),
  eyebrow: createTextStyle(fonts.bold, 12, {
    color: colors.textMuted,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  }),
};

/** Shared flexbox styles. */
export const layout = {
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: "center", justifyContent: "center" },
  stack: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
  },
  spaceBetween: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  column: {
    width: "100%",
    maxWidth: size.contentMaxWidth,
    alignSelf: "center",
  },
  gutters: { paddingHorizontal: space.lg },
};
