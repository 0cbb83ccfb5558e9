import type { LabelFieldName, LabelFields } from './fields';

export const MAX_RECORD_COUNT = 200;
const MAX_RECENT_VALUE_COUNT = 5;

export interface PrintRecord {
  id: string;
  fields: LabelFields;
  copies: number;
  printerName: string;
  /** ISO 8601, in UTC. */
  at: string;
  result: 'ok' | 'failed';
}

/** `history` is ordered newest first. */
export function addRecord(
  history: PrintRecord[],
  record: PrintRecord,
): PrintRecord[] {
  return [record, ...history].slice(0, MAX_RECORD_COUNT);
}

export function getRecentValues(
  history: PrintRecord[],
  name: LabelFieldName,
): string[] {
  const values = new Set(history.map(record => record.fields[name]));
  values.delete('');
  return [...values].slice(0, MAX_RECENT_VALUE_COUNT);
}
