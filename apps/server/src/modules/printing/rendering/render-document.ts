import { setImmediate } from 'node:timers/promises';
import type { PaperWidthMm, Printout } from '@bus/contract';
import type { Canvas } from '@napi-rs/canvas';
import type { Block } from './blocks';
import { createCanvas } from './canvas';
import { clearCanvas, drawShapes } from './draw-shapes';
import { DOCUMENT_END, DOCUMENT_START, encodeRaster } from './escpos';
import { type Layout, layOutBlock, offsetShapes } from './lay-out-block';

const DOT_COUNT_BY_PAPER_WIDTH: Record<PaperWidthMm, number> = { 58: 384, 80: 576 };
const BAND_HEIGHT = 128;
const IMAGE_MARGIN = 24;
const IMAGE_SCALE = 1.5;

// Steps never overlap, so all documents share these. A canvas per document would keep its pixels
// in memory until the next garbage collection.
const imageCanvas = createCanvas(1, 1);
const bandCanvasByPaperWidth: Record<PaperWidthMm, Canvas> = {
  58: createCanvas(DOT_COUNT_BY_PAPER_WIDTH[58], BAND_HEIGHT),
  80: createCanvas(DOT_COUNT_BY_PAPER_WIDTH[80], BAND_HEIGHT),
};

let lastStep: Promise<unknown> = Promise.resolve();

/** Runs one step per event loop iteration across all documents, so that other requests are served in between. */
function scheduleStep<Result>(runStep: () => Result | Promise<Result>): Promise<Result> {
  const step = lastStep.then(() => setImmediate()).then(runStep);
  lastStep = step.catch(() => undefined);
  return step;
}

async function layOutDocument(blocks: Block[], width: number): Promise<Layout> {
  const layout: Layout = { height: 0, shapes: [] };
  for (const block of blocks) {
    const { height, shapes } = await scheduleStep(() => layOutBlock(block, width));
    layout.shapes.push(...offsetShapes(shapes, layout.height));
    layout.height += height;
  }
  return layout;
}

function encodeBand(canvas: Canvas, layout: Layout, top: number): Uint8Array {
  const height = Math.min(BAND_HEIGHT, layout.height - top);
  const context = canvas.getContext('2d');
  clearCanvas(context);
  context.translate(0, -top);
  drawShapes(context, layout.shapes, top, top + height);
  return encodeRaster(canvas.data(), canvas.width, height);
}

/** All content is sent as raster images, so no text reaches the printer's command parser or its fonts. */
export async function renderPrintout(blocks: Block[], paperWidthMm: PaperWidthMm): Promise<Printout> {
  const width = DOT_COUNT_BY_PAPER_WIDTH[paperWidthMm];
  const layout = await layOutDocument(blocks, width);
  const chunks: Uint8Array[] = [DOCUMENT_START];
  for (let top = 0; top < layout.height; top += BAND_HEIGHT) {
    chunks.push(await scheduleStep(() => encodeBand(bandCanvasByPaperWidth[paperWidthMm], layout, top)));
  }
  chunks.push(DOCUMENT_END);
  return { escposBase64: Buffer.concat(chunks).toString('base64') };
}

/** Draws the whole document on one canvas, so `blocks` must be short, like a ticket. */
export async function renderPng(blocks: Block[]): Promise<Buffer> {
  const width = DOT_COUNT_BY_PAPER_WIDTH[58];
  const { height, shapes } = await layOutDocument(blocks, width);
  const convertToPixels = (dotCount: number): number =>
    Math.ceil((dotCount + 2 * IMAGE_MARGIN) * IMAGE_SCALE);
  return scheduleStep(() => {
    imageCanvas.width = convertToPixels(width);
    imageCanvas.height = convertToPixels(height);
    const context = imageCanvas.getContext('2d');
    clearCanvas(context);
    context.scale(IMAGE_SCALE, IMAGE_SCALE);
    context.translate(IMAGE_MARGIN, IMAGE_MARGIN);
    drawShapes(context, shapes, 0, height);
    return imageCanvas.encode('png');
  });
}
