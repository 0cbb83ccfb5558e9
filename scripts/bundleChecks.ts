/** The rules that a release bundle must meet. Each function returns one message per violation. */

const MAX_BYTECODE_SIZE = 7_500_000;

const DEVELOPMENT_ONLY_PATH =
  /^(dev|e2e|__tests__|scripts)\/|node_modules\/(react-native-web|react-dom)\//;

export function findSizeProblems(bytecodeSize: number): string[] {
  return bytecodeSize < MAX_BYTECODE_SIZE
    ? []
    : [
        `bytecode is ${bytecodeSize} bytes; it must stay under ${MAX_BYTECODE_SIZE}`,
      ];
}

/** `sourcePaths` are relative to the project root. */
export function findSourceProblems(sourcePaths: string[]): string[] {
  return sourcePaths
    .filter(sourcePath => DEVELOPMENT_ONLY_PATH.test(sourcePath))
    .map(sourcePath => `bundle contains development-only module ${sourcePath}`);
}

/** A bundled package whose native code is not linked crashes the app when it is imported. */
export function findAutolinkingProblems(
  bundledNativePackages: string[],
  linkedPackages: string[],
): string[] {
  return bundledNativePackages
    .filter(name => !linkedPackages.includes(name))
    .map(name => `${name} is bundled, but its native code is not autolinked`);
}

export function findCodegenProblems(
  specNames: string[],
  generatedPaths: string[],
): string[] {
  return specNames
    .filter(name => !generatedPaths.some(file => file.includes(name)))
    .map(name => `codegen produced no file for spec ${name}`);
}

/** Returns the root directory of each installed package that one of `sourcePaths` belongs to. */
export function getPackageDirectories(sourcePaths: string[]): string[] {
  const directories = sourcePaths.flatMap(
    sourcePath => sourcePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(directories)];
}
