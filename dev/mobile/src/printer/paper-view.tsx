import { type ReactNode, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { decodeEscpos, type PrintedPage } from './decode-escpos';
import type { PrinterWrite } from './fake-printer-transport';

const FILE_HEADER_LENGTH = 14;
const INFO_HEADER_LENGTH = 40;
const PALETTE = [0x00ffffff, 0x00000000];
const PIXEL_OFFSET = FILE_HEADER_LENGTH + INFO_HEADER_LENGTH + 4 * PALETTE.length;
const ONE_PLANE_ONE_BIT_PER_PIXEL = 0x00010001;

/** A 1-bit BMP stores rows as ESC/POS does, but bottom first. Both paper widths need no row padding. */
function encodeBmpDataUri({ width, height, rows }: PrintedPage): string {
  const fileHeader = [PIXEL_OFFSET + (width / 8) * height, 0, PIXEL_OFFSET];
  const infoHeader = [
    INFO_HEADER_LENGTH,
    width,
    height,
    ONE_PLANE_ONE_BIT_PER_PIXEL,
    0,
    0,
    0,
    0,
    PALETTE.length,
    0,
  ];
  const header = new Uint8Array(Uint32Array.of(...fileHeader, ...infoHeader, ...PALETTE).buffer);
  const content = [header, ...[...rows].reverse()].map((bytes) => String.fromCharCode(...bytes)).join('');
  return `data:image/bmp;base64,${btoa(`BM${content}`)}`;
}

/** Shows the paper that `write` printed. An incomplete write shows its first half. */
export function PaperView({ write }: { write: PrinterWrite }): ReactNode {
  const { uri, aspectRatio } = useMemo(() => {
    const page = decodeEscpos(write.bytes);
    const rows = write.isComplete ? page.rows : page.rows.slice(0, page.height / 2);
    return {
      uri: encodeBmpDataUri({ ...page, rows, height: rows.length }),
      aspectRatio: page.width / rows.length,
    };
  }, [write]);
  return (
    <View style={styles.paper}>
      <Image aria-label="Printed paper" source={{ uri }} style={{ width: '100%', aspectRatio }} />
    </View>
  );
}

const styles = StyleSheet.create({ paper: { padding: 16, backgroundColor: 'white' } });
