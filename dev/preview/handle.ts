import type { StandIns } from '../standIns';

/** What a journey sets on `window` before the page loads. */
export interface PreviewOptions {
  apiUrl?: string;
  fontScale?: number;
  /** Simulates the status bar and home indicator, with their safe-area insets. */
  hasSystemBars?: boolean;
  /** Waits for `preview.startApp()`, so that the stand-ins can be prepared first. */
  isManualStart?: boolean;
}

export interface PreviewHandle {
  standIns: StandIns;
  startApp(): void;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    preview: PreviewHandle;
  }
}
