const BYTES_PER_PIXEL = 4;
const BLACK_THRESHOLD = 160;

const INITIALIZE_COMMAND = [0x1b, 0x40];
const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00];
const LINE_FEED = 0x0a;
const PARTIAL_CUT_COMMAND = [0x1d, 0x56, 0x01];

export const DOCUMENT_START = Buffer.from(INITIALIZE_COMMAND);
/** Feeds the last row past the tear bar. A printer without a cutter ignores the cut. */
export const DOCUMENT_END = Buffer.from([LINE_FEED, LINE_FEED, LINE_FEED, LINE_FEED, ...PARTIAL_CUT_COMMAND]);

/** Encodes opaque greyscale RGBA `pixels` as a raster command. `width` must be a multiple of 8. */
export function encodeRaster(pixels: Uint8Array, width: number, height: number): Buffer {
  const dimensions = Buffer.alloc(4);
  dimensions.writeUInt16LE(width / 8, 0);
  dimensions.writeUInt16LE(height, 2);

  // Eight pixels to a byte, high bit first, and 1 is black.
  const bitmap = Buffer.alloc((width * height) / 8);
  for (let byteIndex = 0; byteIndex < bitmap.length; byteIndex += 1) {
    let byte = 0;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      const brightness = pixels[(byteIndex * 8 + bitIndex) * BYTES_PER_PIXEL] ?? 255;
      if (brightness < BLACK_THRESHOLD) byte |= 0x80 >> bitIndex;
    }
    bitmap[byteIndex] = byte;
  }
  return Buffer.concat([Buffer.from(RASTER_COMMAND), dimensions, bitmap]);
}
