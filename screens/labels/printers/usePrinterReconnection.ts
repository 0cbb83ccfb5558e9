import { useCallback, useEffect } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../../../store';
import { selectPrinter } from '../../../store/labels';
import { usePrinterSession } from '../printing/usePrinterSession';
import { useForegroundEffect } from '../useForegroundEffect';

/**
 * Connects to the last printer on mount and on foreground; a failure shows as "Not connected".
 * Disconnects on unmount, because a printer accepts one phone at a time.
 */
export function usePrinterReconnection(): void {
  const session = usePrinterSession();
  const store = useStore<RootState>();
  const reconnect = useCallback(() => {
    const printer = selectPrinter(store.getState());
    if (printer) {
      session.connect(printer.id);
    }
  }, [session, store]);

  useForegroundEffect(reconnect);
  useEffect(() => {
    reconnect();
    return () => {
      session.disconnect();
    };
  }, [reconnect, session]);
}
