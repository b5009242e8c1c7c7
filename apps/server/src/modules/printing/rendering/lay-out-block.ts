import QRCode from 'qrcode';
import type { Block, TextSpan, TextStyle } from './blocks';
import { TEXT_METRICS } from './fonts';
import { type TextLine, wrapText } from './wrap-text';

// Every length in this file is in printer dots.
const COLUMN_GAP = 10;
const MIN_LEADING_WIDTH = 50;
const MAX_LEADING_WIDTH_RATIO = 0.35;
const MAX_TRAILING_WIDTH_RATIO = 0.66;
const BANNER_MARGIN = 3;
const DIVIDER_MARGIN = 5;
const DIVIDER_THICKNESS = 2;
const QR_MODULE_SIZE = 8;
// The line spacing of the adjacent text supplies the fourth module of the quiet zone.
const QR_QUIET_ZONE = 3 * QR_MODULE_SIZE;

interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type TextShape = Bounds & TextSpan & { type: 'text'; isInverted?: boolean };
export type Shape = TextShape | (Bounds & { type: 'rectangle' });

export interface Layout {
  height: number;
  shapes: Shape[];
}

function stackLines(lines: TextLine[], style: TextStyle, getX: (lineWidth: number) => number): TextShape[] {
  const { lineHeight } = TEXT_METRICS[style];
  return lines.map((line, index) => ({
    ...line,
    type: 'text',
    style,
    x: Math.round(getX(line.width)),
    y: index * lineHeight,
    height: lineHeight,
  }));
}

function layOutLeftText(span: TextSpan, x: number, maxWidth: number): TextShape[] {
  return stackLines(wrapText(span, maxWidth), span.style, () => x);
}

function layOutRightText(span: TextSpan, rightX: number, maxWidth: number): TextShape[] {
  return stackLines(wrapText(span, maxWidth), span.style, (lineWidth) => rightX - lineWidth);
}

function layOutCenteredText(span: TextSpan, width: number): TextShape[] {
  return stackLines(wrapText(span, width), span.style, (lineWidth) => (width - lineWidth) / 2);
}

function createLayout(shapes: Shape[], verticalMargin = 0): Layout {
  const contentHeight = Math.max(...shapes.map((shape) => shape.y + shape.height));
  return { height: contentHeight + 2 * verticalMargin, shapes: offsetShapes(shapes, verticalMargin) };
}

export function offsetShapes(shapes: Shape[], offsetY: number): Shape[] {
  return shapes.map((shape) => ({ ...shape, y: shape.y + offsetY }));
}

/** `leading` and `trailing` take the width that they need, up to a limit. `main` wraps in the rest. */
function layOutRow({ leading, main, trailing }: Extract<Block, { type: 'row' }>, width: number): Shape[] {
  const leadingShapes = leading ? layOutLeftText(leading, 0, width * MAX_LEADING_WIDTH_RATIO) : [];
  const mainLeft = Math.max(
    0,
    ...leadingShapes.map((shape) => Math.max(shape.width, MIN_LEADING_WIDTH) + COLUMN_GAP),
  );

  const maxTrailingWidth = (width - mainLeft) * MAX_TRAILING_WIDTH_RATIO;
  const trailingShapes = trailing ? layOutRightText(trailing, width, maxTrailingWidth) : [];
  const mainRight = Math.min(width, ...trailingShapes.map((shape) => shape.x - COLUMN_GAP));

  return [...leadingShapes, ...layOutLeftText(main, mainLeft, mainRight - mainLeft), ...trailingShapes];
}

function layOutBanner(text: string, width: number): Shape[] {
  const textShapes = layOutCenteredText({ text, style: 'title' }, width);
  return [
    { type: 'rectangle', x: 0, y: 0, width, height: textShapes.length * TEXT_METRICS.title.lineHeight },
    ...textShapes.map((shape) => ({ ...shape, isInverted: true })),
  ];
}

function layOutQrCode(text: string, width: number): Shape[] {
  // Level H survives a crease or a dead heater dot, and a PNR still fits the smallest symbol.
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'H' });
  const left = Math.round((width - modules.size * QR_MODULE_SIZE) / 2);
  const shapes: Shape[] = [];
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex += 1) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex += 1) {
      if (!modules.get(rowIndex, columnIndex)) continue;
      const position = { x: left + columnIndex * QR_MODULE_SIZE, y: rowIndex * QR_MODULE_SIZE };
      shapes.push({ type: 'rectangle', ...position, width: QR_MODULE_SIZE, height: QR_MODULE_SIZE });
    }
  }
  return shapes;
}

/** Positions are relative to the top left corner of `block`. */
export function layOutBlock(block: Block, width: number): Layout {
  switch (block.type) {
    case 'centeredText':
      return createLayout(layOutCenteredText(block.span, width));
    case 'row':
      return createLayout(layOutRow(block, width));
    case 'banner':
      return createLayout(layOutBanner(block.text, width), BANNER_MARGIN);
    case 'qrCode':
      return createLayout(layOutQrCode(block.text, width), QR_QUIET_ZONE);
    case 'divider':
      return createLayout(
        [{ type: 'rectangle', x: 0, y: 0, width, height: DIVIDER_THICKNESS }],
        DIVIDER_MARGIN,
      );
  }
}
