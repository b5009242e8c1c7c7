/** Contains no look-alike pairs, such as O and 0 or S and 5. */
export const PNR_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ379';
export const PNR_LENGTH = 8;

export function formatPnr(pnr: string): string {
  return `${pnr.slice(0, 4)} ${pnr.slice(4)}`;
}
