import type { SKRSContext2D } from '@napi-rs/canvas';
import { getCssFont, TEXT_METRICS } from './fonts';
import type { Shape, TextShape } from './lay-out-block';

// Vowel and tone marks can extend this many dots beyond their line. Anything further is clipped.
const LINE_OVERFLOW = 8;
const CAP_HEIGHT_RATIO = 0.714;

function drawText(context: SKRSContext2D, shape: TextShape): void {
  const capHeight = TEXT_METRICS[shape.style].fontSize * CAP_HEIGHT_RATIO;
  context.save();
  context.beginPath();
  context.rect(0, shape.y - LINE_OVERFLOW, context.canvas.width, shape.height + 2 * LINE_OVERFLOW);
  context.clip();
  context.font = getCssFont(shape.style);
  context.fillStyle = shape.isInverted ? 'white' : 'black';
  context.fillText(shape.text, shape.x, Math.round(shape.y + (shape.height + capHeight) / 2));
  context.restore();
}

/** Draws the shapes that are visible between the rows `top` and `bottom`. */
export function drawShapes(context: SKRSContext2D, shapes: Shape[], top: number, bottom: number): void {
  context.fillStyle = 'black';
  for (const shape of shapes) {
    const isVisible = shape.y - LINE_OVERFLOW < bottom && shape.y + shape.height + LINE_OVERFLOW > top;
    if (!isVisible) continue;
    if (shape.type === 'text') drawText(context, shape);
    else context.fillRect(shape.x, shape.y, shape.width, shape.height);
  }
}

export function clearCanvas(context: SKRSContext2D): void {
  context.reset();
  context.fillStyle = 'white';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}
