/**
 * Exports the server's OpenAPI file and generates the app's endpoints from it.
 * With `--check`, writes nothing and fails when either file is stale.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { PYTHON, SERVER_DIRECTORY } from './support/paths';

const SCHEMA_FILE = 'server/openapi.json';
const ENDPOINTS_FILE = 'services/api/generated.ts';
const TEMPORARY_SCHEMA_FILE = resolve('.cache/openapi.json');
const NON_APP_PATH = /^\/(admin|dev|v|media|health)(\/|$)/;

async function generateFiles(): Promise<Record<string, string>> {
  mkdirSync('.cache', { recursive: true });
  execFileSync(PYTHON, ['-m', 'lanyuan.openapi', TEMPORARY_SCHEMA_FILE], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });

  const endpoints = await generateEndpoints({
    schemaFile: TEMPORARY_SCHEMA_FILE,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    prettierConfigFile: '.prettierrc.js',
    encodePathParams: true,
    useUnknown: true,
    mergeReadWriteOnly: true,
    filterEndpoints: (_name, { path }) => !NON_APP_PATH.test(path),
    endpointOverrides: [
      // Verifying counts a query and a statement is a download: neither may be cached or refetched.
      {
        pattern: (_name, { path }) =>
          path.startsWith('/verify/') || path === '/ledger/statement',
        type: 'mutation',
      },
    ],
  });
  return {
    [SCHEMA_FILE]: readFileSync(TEMPORARY_SCHEMA_FILE, 'utf8'),
    [ENDPOINTS_FILE]: `// Generated from ${SCHEMA_FILE} by \`npm run generate\`. Do not edit.\n${endpoints}`,
  };
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes('--check');
  for (const [file, content] of Object.entries(await generateFiles())) {
    if (!isCheck) {
      writeFileSync(file, content);
    } else if (readFileSync(file, 'utf8') !== content) {
      console.error(`${file} is stale: run \`npm run generate\`.`);
      process.exitCode = 1;
    }
  }
}

main();
