import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import {
  startPythonModule,
  stopProcess,
  waitForUrl,
} from '../../scripts/support/processes';
import { ROOT_DIRECTORY } from '../../scripts/support/paths';
import { probePort } from '../../scripts/support/ports';
import { getDemoAccount } from './accounts';
import { createSession } from './api';
import { writeContactSheets } from './contactSheets';
import { setRunEnvironment, START_TIME } from './environment';

const TOKEN_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Replaces the database name in DATABASE_URL, which may have no host. */
function buildDatabaseUrl(databaseName: string) {
  const url = process.env.DATABASE_URL || 'postgresql://';
  return url.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function startPreview(outDir: string) {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mts'),
    logLevel: 'warn',
    build: { outDir, emptyOutDir: true },
  } as const;
  await build(config);
  return preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
}

async function measureClockOffset(apiUrl: string) {
  const { expiresAt } = await createSession(getDemoAccount('qingzhou'), apiUrl);
  return Date.parse(expiresAt) - TOKEN_LIFETIME_MS - Date.now();
}

/** Starts the API, the worker and a static preview build on free ports, with a database of their own. */
export default async function setUpRun(config: FullConfig) {
  const startedAt = Date.now();
  const runName = `lanyuan_e2e_${randomUUID().slice(0, 8)}`;
  const buildDirectory = path.join(ROOT_DIRECTORY, '.cache', runName);
  const databaseUrl = buildDatabaseUrl(runName);
  const environment = { DATABASE_URL: databaseUrl };
  const port = await probePort(0);
  const apiUrl = `http://127.0.0.1:${port}`;

  const api = startPythonModule(
    ['dev', '--port', String(port), '--now', START_TIME],
    environment,
  );
  const children = [api];

  async function cleanUp() {
    await Promise.all(children.map(stopProcess));
    await once(startPythonModule(['dev', '--drop'], environment), 'exit');
    rmSync(buildDirectory, { recursive: true, force: true });
  }

  try {
    const previewServer = await startPreview(buildDirectory);
    await waitForUrl(`${apiUrl}/health/ping`, api);
    const clockOffsetMs = await measureClockOffset(apiUrl);
    children.push(
      startPythonModule(
        ['dev.worker', `--clock-offset-ms=${clockOffsetMs}`],
        environment,
      ),
    );
    setRunEnvironment({
      apiUrl,
      previewUrl: new URL(previewServer.resolvedUrls!.local[0]!).origin,
      databaseUrl,
      clockOffsetMs,
    });
    return async () => {
      await previewServer.close();
      await cleanUp();
      await writeContactSheets(
        startedAt,
        config.projects[0]!.use.launchOptions,
      );
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
