import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, useColors } from './theme';

export const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
};

export const TEXT_STYLES = StyleSheet.create({
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  display: { fontFamily: 'Inter_700Bold', fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
});

export const MAX_FONT_SCALE = 1.6;

const BOLD_FONT_FAMILIES = ['Inter_600SemiBold', 'Inter_700Bold'];
const BENGALI_RUN_PATTERN = /([\p{Script=Bengali}।](?:[\p{Script=Bengali} ।]|\u200c|\u200d)*)/u;

/** Inter has no Bengali letters and no ৳, and the system's fallback font would show them in regular weight only. */
function applyBengaliFont(children: ReactNode, isBold: boolean): ReactNode {
  const style = { fontFamily: isBold ? 'NotoSansBengali_600SemiBold' : 'NotoSansBengali_400Regular' };
  return Children.map(children, (child) => {
    if (typeof child !== 'string') return child;
    // Splitting on a capturing pattern puts the matches at the odd indexes.
    return child.split(BENGALI_RUN_PATTERN).map((run, index) =>
      index % 2 === 0 ? (
        run
      ) : (
        <NativeText key={index} style={style}>
          {run}
        </NativeText>
      ),
    );
  });
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Tabular figures, for money and times. */
  isNumeric?: boolean;
  /** Takes the remaining width of a Row, and wraps inside it. */
  isFlexible?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  isFlexible,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        isNumeric && { fontVariant: ['tabular-nums'] },
        isFlexible && { flex: 1 },
        style,
      ]}
    >
      {applyBengaliFont(children, BOLD_FONT_FAMILIES.includes(TEXT_STYLES[variant].fontFamily))}
    </NativeText>
  );
}
