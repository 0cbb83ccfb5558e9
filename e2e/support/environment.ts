/** The server's and the browser's clocks start here, so that dates and months are the same in every run. */
export const START_TIME = '2025-01-10T10:00:00+08:00';

/** What the global setup has started. */
export interface RunEnvironment {
  apiUrl: string;
  previewUrl: string;
  databaseUrl: string;
  clockOffsetMs: number;
}

export function setRunEnvironment(environment: RunEnvironment) {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getRunEnvironment(): RunEnvironment {
  return JSON.parse(process.env.E2E_ENVIRONMENT!);
}

export function getServerTime() {
  return new Date(Date.now() + getRunEnvironment().clockOffsetMs);
}
