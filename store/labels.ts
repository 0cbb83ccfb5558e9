import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import type { LabelDraft } from '../domain/labels/draft';
import { addRecord, type PrintRecord } from '../domain/labels/history';
import type { InterruptedJob } from '../domain/labels/job';
import {
  DEFAULT_PRINTER_SETTINGS,
  type PrinterSettings,
} from '../domain/labels/printerSettings';
import { accountErased, selectUserId } from './session';
import type { RootState } from './types';

export interface SelectedPrinter {
  id: string;
  name: string;
}

interface AccountLabels {
  draft: LabelDraft | null;
  history: PrintRecord[];
  /** The failed record of the running job. It enters the history if the app is killed before the job ends. */
  pendingRecord?: PrintRecord;
}

interface PrinterProfile {
  settings: PrinterSettings;
  interruptedJob: InterruptedJob | null;
}

/** Drafts and history belong to an account; printers belong to the phone. */
interface LabelsState {
  byUserId: Record<string, AccountLabels>;
  byPrinterId: Record<string, PrinterProfile>;
  selectedPrinter: SelectedPrinter | null;
}

const initialState: LabelsState = {
  byUserId: {},
  byPrinterId: {},
  selectedPrinter: null,
};

const EMPTY_ACCOUNT: AccountLabels = { draft: null, history: [] };
const DEFAULT_PROFILE: PrinterProfile = {
  settings: DEFAULT_PRINTER_SETTINGS,
  interruptedJob: null,
};

type UserAction<Payload = unknown> = PayloadAction<
  { userId: string } & Payload
>;

function getAccount(state: LabelsState, userId: string): AccountLabels {
  return (state.byUserId[userId] ??= { ...EMPTY_ACCOUNT });
}

type RestoreAction = PayloadAction<Partial<LabelsState> | undefined>;

function isRestoreAction(action: UnknownAction): action is RestoreAction {
  return action.type === REHYDRATE && action.key === 'labels';
}

function recordKilledJob({
  pendingRecord,
  ...account
}: AccountLabels): AccountLabels {
  return pendingRecord
    ? { ...account, history: addRecord(account.history, pendingRecord) }
    : account;
}

const labelsSlice = createSlice({
  name: 'labels',
  initialState,
  reducers: {
    draftSaved(state, { payload }: UserAction<{ draft: LabelDraft }>) {
      getAccount(state, payload.userId).draft = payload.draft;
    },
    printStarted(state, { payload }: UserAction<{ record: PrintRecord }>) {
      getAccount(state, payload.userId).pendingRecord = payload.record;
    },
    printCancelled(state, { payload }: UserAction) {
      delete getAccount(state, payload.userId).pendingRecord;
    },
    printRecorded(state, { payload }: UserAction<{ record: PrintRecord }>) {
      const account = getAccount(state, payload.userId);
      account.history = addRecord(account.history, payload.record);
      delete account.pendingRecord;
    },
    historyCleared(state, { payload }: UserAction) {
      getAccount(state, payload.userId).history = [];
    },
    printerSelected(state, { payload }: PayloadAction<SelectedPrinter | null>) {
      state.selectedPrinter = payload;
    },
    printerProfileChanged(
      state,
      action: PayloadAction<{ printerId: string } & Partial<PrinterProfile>>,
    ) {
      const { printerId, ...changes } = action.payload;
      state.byPrinterId[printerId] = {
        ...(state.byPrinterId[printerId] ?? DEFAULT_PROFILE),
        ...changes,
      };
    },
  },
  extraReducers: builder => {
    builder.addCase(accountErased, (state, { payload }) => {
      delete state.byUserId[payload.userId];
    });
    // redux-persist keeps a member that this reducer changes, and restores the others itself.
    builder.addMatcher(isRestoreAction, (state, { payload }) => {
      const accounts = Object.entries(payload?.byUserId ?? {});
      if (accounts.some(([, account]) => account.pendingRecord)) {
        state.byUserId = Object.fromEntries(
          accounts.map(([userId, account]) => [
            userId,
            recordKilledJob(account),
          ]),
        );
      }
    });
  },
});

export const {
  draftSaved,
  printStarted,
  printCancelled,
  printRecorded,
  historyCleared,
  printerSelected,
  printerProfileChanged,
} = labelsSlice.actions;

export default labelsSlice.reducer;

function selectAccountLabels(state: RootState): AccountLabels {
  return state.labels.byUserId[selectUserId(state) ?? ''] ?? EMPTY_ACCOUNT;
}

export function selectLabelDraft(state: RootState): LabelDraft | null {
  return selectAccountLabels(state).draft;
}

export function selectPrintHistory(state: RootState): PrintRecord[] {
  return selectAccountLabels(state).history;
}

export function selectPrinter(state: RootState): SelectedPrinter | null {
  return state.labels.selectedPrinter;
}

export function selectPrinterProfile(
  state: RootState,
  printerId: string,
): PrinterProfile {
  return state.labels.byPrinterId[printerId] ?? DEFAULT_PROFILE;
}
