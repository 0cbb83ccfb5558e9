import type { SimulatedTransport } from '../printer/simulatedTransport';

export function PrinterSection(_props: { transport: SimulatedTransport }) {
  return null;
}
