import type { PrinterLanguage } from '../../domain/labels/printerSettings';
import {
  parseStatus,
  PROTOCOLS,
  type PrinterStatus,
} from '../../domain/labels/protocols';
import type { PrinterConnection, PrinterTransport } from '../device/printer';

const STATUS_TIMEOUT_MS = 600;

/** A connection that also matches status replies to their queries. */
export interface PrinterLink {
  connection: PrinterConnection;
  /** Resolves to null when the printer does not answer; some never do. */
  queryStatus(language: PrinterLanguage): Promise<PrinterStatus | null>;
}

export async function openPrinterLink(
  transport: PrinterTransport,
  printerId: string,
  onDisconnect: () => void,
): Promise<PrinterLink> {
  let resolveReply: (statusByte: number | null) => void = () => {};
  const connection = await transport.connect(printerId, {
    onDisconnect,
    onData([statusByte, ...otherBytes]) {
      // A status reply is one byte; longer notifications are vendor flow control.
      if (statusByte !== undefined && otherBytes.length === 0) {
        resolveReply(statusByte);
      }
    },
  });

  return {
    connection,
    async queryStatus(language) {
      const reply = new Promise<number | null>(resolve => {
        resolveReply = resolve;
      });
      await connection.write(Uint8Array.from(PROTOCOLS[language].statusQuery));
      const timer = setTimeout(resolveReply, STATUS_TIMEOUT_MS, null);
      const statusByte = await reply;
      clearTimeout(timer);
      return statusByte === null ? null : parseStatus(language, statusByte);
    },
  };
}
