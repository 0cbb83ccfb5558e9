import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useRequestPermission } from '../../../hooks/useRequestPermission';
import type {
  DiscoveredPrinter,
  PrinterErrorCode,
} from '../../../services/device/printer';
import { subscribeToBluetoothProblem } from '../../../services/printing/bluetoothAccess';
import { useForegroundEffect } from '../useForegroundEffect';

const SCAN_DURATION_MS = 10_000;

export interface PrinterScan {
  /** Strongest signal first. */
  printers: DiscoveredPrinter[];
  isScanning: boolean;
  problem: PrinterErrorCode | null;
  startScan(): void;
  stopScan(): void;
}

/** Keeps the first reading of each printer, so that rows do not swap under the finger. */
function addPrinter(
  printers: DiscoveredPrinter[],
  printer: DiscoveredPrinter,
): DiscoveredPrinter[] {
  return printers.some(({ id }) => id === printer.id)
    ? printers
    : [...printers, printer].sort((a, b) => b.rssi - a.rssi);
}

/** Scans on mount, and again when Bluetooth is switched on or the user returns from the settings. */
export function usePrinterScan(): PrinterScan {
  const device = useDevice();
  const requestPermission = useRequestPermission('bluetooth');
  const [printers, setPrinters] = useState<DiscoveredPrinter[]>([]);
  const [isScanning, setIsScanning] = useState(false);
  const [problem, setProblem] = useState<PrinterErrorCode | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const startScan = useCallback(async () => {
    await requestPermission();
    setAttemptCount(count => count + 1);
  }, [requestPermission]);
  useEffect(() => {
    startScan();
  }, [startScan]);

  // No prompt here: on Android the permission dialog itself ends in a foreground event.
  useForegroundEffect(
    useCallback(() => {
      if (problem) {
        setAttemptCount(count => count + 1);
      }
    }, [problem]),
  );

  useEffect(() => {
    if (attemptCount === 0) {
      return undefined;
    }
    return subscribeToBluetoothProblem(device, nextProblem => {
      setPrinters([]);
      setProblem(nextProblem);
      setIsScanning(nextProblem === null);
    });
  }, [attemptCount, device]);

  useEffect(() => {
    if (!isScanning) {
      return undefined;
    }
    const stop = device.printer.startScan(
      printer => setPrinters(current => addPrinter(current, printer)),
      error => {
        setProblem(error.code);
        setIsScanning(false);
      },
    );
    const timer = setTimeout(() => setIsScanning(false), SCAN_DURATION_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
    // A new attempt restarts a running scan, because iOS reports each device once per scan.
  }, [attemptCount, device, isScanning]);

  return {
    printers,
    isScanning: isScanning || attemptCount === 0,
    problem,
    startScan,
    stopScan: () => setIsScanning(false),
  };
}
