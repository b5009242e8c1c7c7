/** A 1-bit image. Each row has `width / 8` bytes, high bit first, and 1 is black. */
export interface PrintedPage {
  width: number;
  height: number;
  rows: Uint8Array[];
}

const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00];
const RASTER_HEADER_LENGTH = 8;

const NON_PRINTING_COMMANDS = [
  [0x1b, 0x40], // Initialize
  [0x0a], // Line feed
  [0x1d, 0x56, 0x01], // Partial cut
];

/** Rebuilds the image that `bytes` print. Throws on text, on any other command and on a truncated image. */
export function decodeEscpos(bytes: Uint8Array): PrintedPage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const rows: Uint8Array[] = [];
  let offset = 0;
  const isNextCommand = (command: number[]): boolean =>
    command.every((byte, index) => bytes[offset + index] === byte);

  while (offset < bytes.length) {
    if (isNextCommand(RASTER_COMMAND)) {
      const rowLength = view.getUint16(offset + 4, true);
      const rowCount = view.getUint16(offset + 6, true);
      offset += RASTER_HEADER_LENGTH;
      const endOffset = offset + rowLength * rowCount;
      if (endOffset > bytes.length) throw new Error(`Raster image at offset ${offset} is truncated`);
      for (; offset < endOffset; offset += rowLength) rows.push(bytes.subarray(offset, offset + rowLength));
    } else {
      const command = NON_PRINTING_COMMANDS.find(isNextCommand);
      if (command === undefined) throw new Error(`Unexpected byte (${bytes[offset]}) at offset ${offset}`);
      offset += command.length;
    }
  }
  return { width: (rows[0]?.length ?? 0) * 8, height: rows.length, rows };
}
