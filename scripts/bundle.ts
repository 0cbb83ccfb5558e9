/** Builds and checks the release bundle of each platform. Needs neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import {
  findAutolinkingProblems,
  findCodegenProblems,
  findSizeProblems,
  findSourceProblems,
  getPackageDirectories,
} from './bundleChecks';

type PlatformName = 'android' | 'ios';

interface CliConfig {
  dependencies: Record<
    string,
    { root: string; platforms: Record<PlatformName, object | null> }
  >;
}

const OUTPUT_DIRECTORY = 'build/bundle';
const REACT_NATIVE_DIRECTORY = 'node_modules/react-native';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function runReactNativeScript(script: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(REACT_NATIVE_DIRECTORY, script), ...args],
    { encoding: 'utf8' },
  );
}

function readJson(file: string) {
  return JSON.parse(readFileSync(file, 'utf8'));
}

/** Uses the options of the native release builds, which leave minifying to Hermes. */
function buildBundle(platform: PlatformName): {
  bytecodeSize: number;
  sourcePaths: string[];
} {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundle = path.join(directory, 'index.bundle');
  mkdirSync(directory, { recursive: true });
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${directory}`,
  ]);
  execFileSync(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundle}.hbc`,
    bundle,
  ]);
  const sources: string[] = readJson(`${bundle}.map`).sources;
  return {
    bytecodeSize: statSync(`${bundle}.hbc`).size,
    sourcePaths: sources.map(source => path.relative('.', source)),
  };
}

/** Returns the paths of the generated files. */
function runCodegen(platform: PlatformName): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${directory}`,
  ]);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' });
}

function isNativeLibrary(packageDirectory: string): boolean {
  return (
    packageDirectory !== REACT_NATIVE_DIRECTORY &&
    readdirSync(packageDirectory).some(file => file.endsWith('.podspec'))
  );
}

function checkPlatform(platform: PlatformName, config: CliConfig): string[] {
  const { bytecodeSize, sourcePaths } = buildBundle(platform);
  const linkedDirectories = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => path.relative('.', dependency.root));
  const specNames: string[] = linkedDirectories.flatMap(
    directory =>
      readJson(`${directory}/package.json`).codegenConfig?.name ?? [],
  );
  console.log(
    `${platform}: ${(bytecodeSize / 1e6).toFixed(2)} MB of bytecode, ${linkedDirectories.length} native libraries, ${specNames.length} codegen specs`,
  );
  return [
    ...findSizeProblems(bytecodeSize),
    ...findSourceProblems(sourcePaths),
    ...findAutolinkingProblems(
      getPackageDirectories(sourcePaths).filter(isNativeLibrary),
      linkedDirectories,
    ),
    ...findCodegenProblems(specNames, runCodegen(platform)),
  ];
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const cliConfig: CliConfig = JSON.parse(
  runReactNativeScript('cli.js', ['config']),
);
for (const platform of ['android', 'ios'] as const) {
  for (const problem of checkPlatform(platform, cliConfig)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
