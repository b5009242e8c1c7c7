import { createRequire } from 'node:module';
import type { TextSpan, TextStyle } from './blocks';
import { createCanvas, GlobalFonts } from './canvas';

const PACKAGE_NAME_BY_FAMILY = {
  NotoSans: '@expo-google-fonts/noto-sans',
  NotoSansBengali: '@expo-google-fonts/noto-sans-bengali',
  NotoSansDevanagari: '@expo-google-fonts/noto-sans-devanagari',
  NotoSansArabic: '@expo-google-fonts/noto-sans-arabic',
  NotoSansThai: '@expo-google-fonts/noto-sans-thai',
};
const VARIANT_BY_WEIGHT = { 500: '500Medium', 700: '700Bold' };
const FONT_FAMILIES = Object.keys(PACKAGE_NAME_BY_FAMILY).join(', ');

/** Sizes are in printer dots, 8 to a millimetre. */
export const TEXT_METRICS: Record<TextStyle, { fontWeight: number; fontSize: number; lineHeight: number }> = {
  small: { fontWeight: 500, fontSize: 20, lineHeight: 26 },
  label: { fontWeight: 500, fontSize: 20, lineHeight: 34 },
  body: { fontWeight: 500, fontSize: 25, lineHeight: 34 },
  strong: { fontWeight: 700, fontSize: 25, lineHeight: 34 },
  title: { fontWeight: 700, fontSize: 30, lineHeight: 38 },
  display: { fontWeight: 700, fontSize: 44, lineHeight: 50 },
};

const require = createRequire(import.meta.url);

for (const [family, packageName] of Object.entries(PACKAGE_NAME_BY_FAMILY)) {
  for (const [weight, variant] of Object.entries(VARIANT_BY_WEIGHT)) {
    const fontPath = require.resolve(`${packageName}/${variant}/${family}_${variant}.ttf`);
    GlobalFonts.registerFromPath(fontPath, family, { weight });
  }
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export function getCssFont(style: TextStyle): string {
  const { fontWeight, fontSize } = TEXT_METRICS[style];
  return `${fontWeight} ${fontSize}px ${FONT_FAMILIES}`;
}

export function measureTextWidth({ text, style }: TextSpan): number {
  measuringContext.font = getCssFont(style);
  return Math.ceil(measuringContext.measureText(text).width);
}
