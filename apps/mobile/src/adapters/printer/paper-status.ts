import type { PaperStatus } from '../../services/printer-transport';
import { waitForDelay } from './timing';

/** DLE EOT 4: transmit the state of the paper sensors. */
const PAPER_STATUS_COMMAND = Uint8Array.of(0x10, 0x04, 0x04);
const REPLY_TIMEOUT_MS = 500;
const POLL_INTERVAL_MS = 50;

const FIXED_BITS_MASK = 0x93;
const FIXED_BITS = 0x12;
const PAPER_END_BITS = 0x60;
const PAPER_NEAR_END_BITS = 0x0c;

/** Skips the bytes of `reply` that cannot be a status, such as XON and XOFF. */
function parsePaperStatus(reply: number[]): PaperStatus {
  const statusByte = reply.find((byte) => (byte & FIXED_BITS_MASK) === FIXED_BITS);
  if (statusByte === undefined) return 'unknown';
  if (statusByte & PAPER_END_BITS) return 'empty';
  return statusByte & PAPER_NEAR_END_BITS ? 'low' : 'present';
}

/** `takeReceivedBytes` returns the bytes that arrived since its previous call. */
export async function queryPaperStatus(
  writeChunk: (chunk: Uint8Array) => Promise<void>,
  takeReceivedBytes: () => Promise<number[]>,
): Promise<PaperStatus> {
  // Discard a late reply to an earlier query.
  await takeReceivedBytes();
  await writeChunk(PAPER_STATUS_COMMAND);
  for (let elapsedMs = 0; elapsedMs < REPLY_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await waitForDelay(POLL_INTERVAL_MS);
    const status = parsePaperStatus(await takeReceivedBytes());
    if (status !== 'unknown') return status;
  }
  return 'unknown';
}
