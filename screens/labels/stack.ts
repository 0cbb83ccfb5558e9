import { LabelsScreen } from './LabelsScreen';
import { PrintHistoryScreen } from './PrintHistoryScreen';

export const labelsScreens = {
  Labels: LabelsScreen,
  PrintHistory: PrintHistoryScreen,
};
