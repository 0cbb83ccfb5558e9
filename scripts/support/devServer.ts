import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { PYTHON, SERVER_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 200;

export function startPythonModule(
  moduleArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  return spawn(PYTHON, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
}

/** Resolves when the API at `apiUrl` answers, and rejects when its process exits first. */
export async function waitForApi(
  apiUrl: string,
  apiProcess: ChildProcess,
): Promise<void> {
  while (apiProcess.exitCode === null && apiProcess.signalCode === null) {
    const response = await fetch(`${apiUrl}/health/ping`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error('The API exited before it was ready.');
}
