/** Replaces @dr.pogodin/react-native-fs in the native adapters' tests, with iOS's refusals. */

interface StoredFile {
  contents: string;
  size: number;
  mtime: Date;
}

export const storedFiles = new Map<string, StoredFile>();

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

const toPath = (uri: string) => uri.replace('file://', '');

function findPaths(uri: string): string[] {
  return [...storedFiles.keys()].filter(path => `${path}/`.startsWith(`${toPath(uri)}/`));
}

export function storeFile(
  uri: string,
  contents: string,
  {size = contents.length, mtime = new Date()} = {},
): void {
  storedFiles.set(toPath(uri), {contents, size, mtime});
}

export function getContents(uri: string): string | undefined {
  return storedFiles.get(toPath(uri))?.contents;
}

export const mkdir = jest.fn(async () => {});
export const downloadFile = jest.fn();
export const writeFile = jest.fn(async (path: string, text: string) => storeFile(path, text));

export function mockDownload(statusCode: number, body: string): void {
  downloadFile.mockImplementation(({toFile}: {toFile: string}) => {
    storeFile(toFile, body);
    return {promise: Promise.resolve({statusCode})};
  });
}

export async function exists(path: string): Promise<boolean> {
  return findPaths(path).length > 0;
}

export async function unlink(path: string): Promise<void> {
  const paths = findPaths(path);
  if (paths.length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
  paths.forEach(item => storedFiles.delete(item));
}

export async function copyFile(source: string, destination: string): Promise<void> {
  const file = storedFiles.get(toPath(source));
  if (!file || storedFiles.has(destination)) {
    throw new Error(`Cannot copy ${source} to ${destination}`);
  }
  storedFiles.set(destination, {...file});
}

export async function moveFile(source: string, destination: string): Promise<void> {
  await copyFile(source, destination);
  await unlink(source);
}

export async function readDir(directory: string) {
  return findPaths(directory).map(path => ({path, ...storedFiles.get(path)}));
}
