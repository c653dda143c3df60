import type * as FileSystem from '@dr.pogodin/react-native-fs';

/** An in-memory @dr.pogodin/react-native-fs. It follows iOS, where the library is stricter. */
export const fileSizesByPath = new Map<string, number>();

function findPaths(path: string): string[] {
  return [...fileSizesByPath.keys()].filter(filePath => filePath === path || filePath.startsWith(`${path}/`));
}

function getFileSize(path: string): number {
  const size = fileSizesByPath.get(path);
  if (size === undefined) {
    throw new Error(`ENOENT: path=${path}`);
  }
  return size;
}

export const DocumentDirectoryPath = '/documents';

export const downloadFile: jest.MockedFunction<typeof FileSystem.downloadFile> = jest.fn();

export const read: jest.MockedFunction<typeof FileSystem.read> = jest.fn();

export const mkdir: typeof FileSystem.mkdir = async () => {};

export const exists: typeof FileSystem.exists = async path => findPaths(path).length > 0;

export const stat = async (path: string) => ({ size: getFileSize(path) });

export const unlink: typeof FileSystem.unlink = async path => {
  if (findPaths(path).length === 0) {
    throw new Error(`ENOENT: path=${path}`);
  }
  findPaths(path).forEach(filePath => fileSizesByPath.delete(filePath));
};

export const moveFile: typeof FileSystem.moveFile = async (sourcePath, destinationPath) => {
  if (fileSizesByPath.has(destinationPath)) {
    throw new Error(`EEXIST: path=${destinationPath}`);
  }
  fileSizesByPath.set(destinationPath, getFileSize(sourcePath));
  fileSizesByPath.delete(sourcePath);
};
