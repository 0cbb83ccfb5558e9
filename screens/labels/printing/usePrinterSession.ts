import { useSyncExternalStore } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import {
  getPrinterSession,
  type PrinterSession,
  type PrinterSessionState,
} from '../../../services/printing/printerSession';

export type ConnectionStatus = 'connected' | 'connecting' | 'disconnected';

export function usePrinterSession(): PrinterSession {
  return getPrinterSession(useDevice());
}

/** `select` returns a primitive, so that a job's many progress reports render only what shows them. */
export function usePrinterState<
  Value extends string | number | boolean | undefined,
>(select: (state: PrinterSessionState) => Value): Value {
  const session = usePrinterSession();
  return useSyncExternalStore(session.subscribe, () =>
    select(session.getState()),
  );
}

export function useIsPrinting(): boolean {
  return usePrinterState(state => state.progress !== null);
}

export function useConnectionStatus(printerId: string): ConnectionStatus {
  return usePrinterState(({ connectedPrinterId, connectingPrinterId }) => {
    if (connectedPrinterId === printerId) {
      return 'connected';
    }
    return connectingPrinterId === printerId ? 'connecting' : 'disconnected';
  });
}
