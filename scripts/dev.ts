/** Starts the API, the worker, Metro and the preview. Arguments go to the API, as in `--host 0.0.0.0`. */
import { spawn, type ChildProcess } from 'node:child_process';
import accounts from '../dev/accounts.json';
import { probePort } from './support/ports';
import {
  startPythonModule,
  stopProcess,
  waitForUrl,
} from './support/processes';

const PORTS = { API: 8000, Metro: 8081, preview: 5173 };

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (!isStopping) {
    isStopping = true;
    await Promise.all(children.map(stopProcess));
    process.exit(exitCode);
  }
}

/** When `child` exits, everything stops. It has printed its own reason. */
function supervise(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', exitCode => stopAll(exitCode ?? 0));
}

function startTool(command: string, toolArguments: string[]): ChildProcess {
  return spawn(`node_modules/.bin/${command}`, toolArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function checkPorts(): Promise<void> {
  for (const [name, port] of Object.entries(PORTS)) {
    await probePort(port).catch(() => {
      throw new Error(`Port ${port} (${name}) is in use by another process.`);
    });
  }
}

function printSummary(): void {
  console.log(`
Lanyuan is running. Ctrl-C stops it.

  Preview   http://localhost:${PORTS.preview}
  API       http://localhost:${PORTS.API}
  Metro     http://localhost:${PORTS.Metro}

Test logins:`);
  for (const { account, password, description } of accounts) {
    console.log(`  ${account.padEnd(12)}${password.padEnd(20)}${description}`);
  }
}

async function startAll(): Promise<void> {
  await checkPorts();
  const api = supervise(startPythonModule(['dev', ...process.argv.slice(2)]));
  // The worker needs the database that the API creates and migrates.
  await waitForUrl(`http://127.0.0.1:${PORTS.API}/health/ping`, api);
  supervise(startPythonModule(['dev.worker']));
  const preview = supervise(
    startTool('vite', [
      '--config',
      'dev/vite.config.mts',
      '--logLevel',
      'warn',
    ]),
  );
  const metro = supervise(
    startTool('react-native', [
      'start',
      '--host',
      '127.0.0.1',
      '--no-interactive',
    ]),
  );
  await waitForUrl(`http://127.0.0.1:${PORTS.preview}`, preview);
  await waitForUrl(`http://127.0.0.1:${PORTS.Metro}/status`, metro);
  printSummary();
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
startAll().catch((error: Error) => {
  if (!isStopping) {
    console.error(error.message);
  }
  stopAll(1);
});
