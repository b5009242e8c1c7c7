import type { TextSpan } from './blocks';
import { measureTextWidth } from './fonts';

export interface TextLine {
  text: string;
  width: number;
}

// Thai has no spaces between its words, so word boundaries are tried before grapheme boundaries.
const SEGMENTERS = [
  new Intl.Segmenter('en', { granularity: 'word' }),
  new Intl.Segmenter('en', { granularity: 'grapheme' }),
];

function splitUntilFitting(
  text: string,
  isFitting: (text: string) => boolean,
  [segmenter, ...finerSegmenters]: Intl.Segmenter[],
): string[] {
  if (segmenter === undefined || isFitting(text)) return [text];
  return [...segmenter.segment(text)].flatMap(({ segment }) =>
    splitUntilFitting(segment, isFitting, finerSegmenters),
  );
}

/** Breaks at spaces, and inside a word only if that word is wider than `maxWidth`. Returns at least one line. */
export function wrapText({ text, style }: TextSpan, maxWidth: number): TextLine[] {
  const measureLine = (lineText: string): TextLine => ({
    text: lineText.trim(),
    width: measureTextWidth({ text: lineText.trim(), style }),
  });
  const isFitting = (lineText: string): boolean => measureLine(lineText).width <= maxWidth;

  // The canvas throws on U+0000, and has no glyphs for the other control characters.
  const printableText = text.replace(/\p{Cc}/gu, ' ');
  const singleLine = measureLine(printableText);
  if (singleLine.width <= maxWidth) return [singleLine];

  const fragments = printableText
    .split(/(?<= )/)
    .flatMap((word) => splitUntilFitting(word, isFitting, SEGMENTERS));
  const lines: TextLine[] = [];
  let currentText = '';
  for (const fragment of fragments) {
    if (currentText !== '' && !isFitting(currentText + fragment)) {
      lines.push(measureLine(currentText));
      currentText = '';
    }
    currentText += fragment;
  }
  return [...lines, measureLine(currentText)];
}
