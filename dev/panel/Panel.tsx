import type { StandIns } from '../standIns';
import { MessagingSections } from './MessagingSections';
import { NetworkSection } from './NetworkSection';
import { PhoneSections } from './PhoneSections';
import { PrinterSection } from './PrinterSection';
import { StorageSection } from './StorageSection';

interface PanelProps {
  standIns: StandIns;
  apiUrl: string;
}

export function Panel({ standIns, apiUrl }: PanelProps) {
  return (
    <>
      <h1>Lanyuan preview</h1>
      <p>These controls drive the stand-ins for the phone.</p>
      <NetworkSection network={standIns.network} />
      <PhoneSections phone={standIns} />
      <PrinterSection transport={standIns.printer} />
      <MessagingSections push={standIns.push} apiUrl={apiUrl} />
      <StorageSection storage={standIns.storage} />
    </>
  );
}
