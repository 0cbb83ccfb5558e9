import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { PYTHON, SERVER_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 200;

export function startPythonModule(
  moduleArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): ChildProcess {
  if (!existsSync(PYTHON)) {
    throw new Error(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  return spawn(PYTHON, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) {
    await once(child, 'exit');
  }
}

/** Resolves when `url` answers, and rejects when `child`, which serves it, exits first. */
export async function waitForUrl(
  url: string,
  child: ChildProcess,
): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The process for ${url} exited before it was ready.`);
}
