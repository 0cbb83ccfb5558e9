/** The part of @dr.pogodin/react-native-fs that the adapters call, over a map of path to content. */
export const files = new Map<string, string>();

export const CachesDirectoryPath = '/caches';

export const downloadFile = jest.fn();

function findPaths(path: string) {
  return [...files.keys()].filter(
    key => key === path || key.startsWith(`${path}/`),
  );
}

export async function exists(path: string) {
  return findPaths(path).length > 0;
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  findPaths(path).forEach(key => files.delete(key));
}

export async function mkdir() {}

export async function writeFile(path: string, content: string) {
  files.set(path, content);
}
