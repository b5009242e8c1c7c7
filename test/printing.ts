import { decodeEscpos } from '@bus/dev-mobile/src/printer/decode-escpos';
import jsQR from 'jsqr';

export function requestPrint(client, ticket, { paperWidthMm = 58, headers } = {}) {
  return client.post(`/v1/tickets/${ticket.id}/prints`, { paperWidthMm }, headers);
}

export function decodePrintout({ escposBase64 }) {
  return decodeEscpos(Buffer.from(escposBase64, 'base64'));
}

function convertToRgba({ width, height, rows }) {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const [y, row] of rows.entries()) {
    for (let x = 0; x < width; x += 1) {
      const isBlack = row[x >> 3] & (0x80 >> (x % 8));
      const offset = (y * width + x) * 4;
      if (isBlack) pixels.fill(0, offset, offset + 3);
    }
  }
  return pixels;
}

/** Returns the text of the QR code on a decoded page. */
export function readQrCode(page) {
  return jsQR(convertToRgba(page), page.width, page.height)?.data;
}
