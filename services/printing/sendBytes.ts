import type { PrinterConnection } from '../device/printer';

const ATT_HEADER_SIZE = 3;
const MAX_ATTRIBUTE_SIZE = 512;
/** Writes without response pause after this many bytes, a quarter of a 512-byte printer buffer. */
const BURST_SIZE = 128;
/** Below the 11.5 bytes/ms of the 115,200-baud serial line behind a printer's Bluetooth module. */
const PACED_BYTES_PER_MS = 8;

export function delay(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

interface SendOptions {
  signal?: AbortSignal;
  onProgress?(sentByteCount: number): void;
}

/** Writes `bytes` in order and returns the number sent, which is lower than their length only after an abort. */
export async function sendBytes(
  connection: PrinterConnection,
  bytes: Uint8Array,
  { signal, onProgress }: SendOptions = {},
): Promise<number> {
  const chunkSize = Math.min(
    connection.mtu - ATT_HEADER_SIZE,
    connection.acknowledgesWrites ? MAX_ATTRIBUTE_SIZE : BURST_SIZE,
  );
  let sentByteCount = 0;
  let burstByteCount = 0;
  while (sentByteCount < bytes.length && !signal?.aborted) {
    const chunk = bytes.subarray(sentByteCount, sentByteCount + chunkSize);
    await connection.write(chunk);
    sentByteCount += chunk.length;
    burstByteCount += chunk.length;
    if (!signal?.aborted) {
      onProgress?.(sentByteCount);
    }
    if (!connection.acknowledgesWrites && burstByteCount >= BURST_SIZE) {
      await delay(Math.ceil(burstByteCount / PACED_BYTES_PER_MS));
      burstByteCount = 0;
    }
  }
  return sentByteCount;
}
