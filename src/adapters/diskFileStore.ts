import { DocumentDirectoryPath, downloadFile, exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { DownloadError, type DownloadRequest, type FileStore, type StoredFileKey } from '../services/device/fileStore';
import { readLocalFile } from './localFile';

const DOWNLOAD_TIMEOUT_MS = 15_000;

/** Android's `res/xml/shared_paths.xml` exposes `members/` to the share sheet. */
function getMemberDirectory(memberId: string): string {
  return `${DocumentDirectoryPath}/members/${memberId}`;
}

function getFilePath({ memberId, name }: StoredFileKey): string {
  return `${getMemberDirectory(memberId)}/${name}`;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function downloadToPath({ url, accessToken }: DownloadRequest, path: string): Promise<void> {
  const { promise } = downloadFile({
    fromUrl: url,
    toFile: path,
    headers: { Authorization: `Bearer ${accessToken}` },
    // The URL cache is shared between members and outlives sign-out.
    cacheable: false,
    connectionTimeout: DOWNLOAD_TIMEOUT_MS,
    readTimeout: DOWNLOAD_TIMEOUT_MS,
  });
  const result = await promise.catch(() => null);
  if (result?.statusCode !== 200) {
    await deletePath(path);
    throw new DownloadError(url, result?.statusCode ?? null);
  }
}

export function createDiskFileStore(): FileStore {
  return {
    downloadFile: async request => {
      const path = getFilePath(request);
      const partialPath = `${path}.partial`;
      await mkdir(getMemberDirectory(request.memberId), { NSURLIsExcludedFromBackupKey: true });
      await downloadToPath(request, partialPath);
      // On iOS, moveFile fails if the destination exists.
      await deletePath(path);
      await moveFile(partialPath, path);
      return readLocalFile(path, request.name, request.mimeType);
    },
    findFile: async key => {
      const path = getFilePath(key);
      return (await exists(path)) ? readLocalFile(path, key.name, key.mimeType) : null;
    },
    clearFiles: memberId => deletePath(getMemberDirectory(memberId)),
    appendMultipartPart: async (formData, fieldName, file) => {
      formData.append(fieldName, { uri: file.uri, name: file.name, type: file.mimeType });
    },
  };
}
