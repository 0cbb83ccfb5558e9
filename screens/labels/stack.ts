import { LabelsScreen } from './LabelsScreen';
import { PrintersScreen } from './PrintersScreen';
import { PrintHistoryScreen } from './PrintHistoryScreen';

export const labelsScreens = {
  Labels: LabelsScreen,
  Printers: PrintersScreen,
  PrintHistory: PrintHistoryScreen,
};
