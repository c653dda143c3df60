import {
  DownloadError,
  type DownloadRequest,
  type FileStore,
  type LocalFile,
} from '../../src/services/device/fileStore';
import type { FakeNetworkMonitor } from './fakeNetworkMonitor';

export interface BlobStore {
  getBlob: (directory: string, name: string) => Promise<Blob | undefined>;
  putBlob: (directory: string, name: string, blob: Blob) => Promise<void>;
  deleteDirectory: (directory: string) => Promise<void>;
}

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
}

export function createMemoryBlobStore(): BlobStore {
  const directories = new Map<string, Map<string, Blob>>();
  return {
    getBlob: async (directory, name) => directories.get(directory)?.get(name),
    putBlob: async (directory, name, blob) => {
      directories.set(directory, new Map(directories.get(directory)).set(name, blob));
    },
    deleteDirectory: async directory => {
      directories.delete(directory);
    },
  };
}

async function fetchBlob({ url, accessToken, mimeType }: DownloadRequest): Promise<Blob> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } }).catch(() => null);
  if (response?.status !== 200) {
    throw new DownloadError(url, response?.status ?? null);
  }
  return new Blob([await response.arrayBuffer()], { type: mimeType });
}

export function createFakeFileStore(blobStore: BlobStore, network: FakeNetworkMonitor): FileStore {
  return {
    downloadFile: async request => {
      if (!network.isConnected()) {
        throw new DownloadError(request.url, null);
      }
      const blob = await fetchBlob(request);
      await blobStore.putBlob(request.memberId, request.name, blob);
      return createLocalFile(blob, request.name);
    },
    findFile: async ({ memberId, name }) => {
      const blob = await blobStore.getBlob(memberId, name);
      return blob ? createLocalFile(blob, name) : null;
    },
    clearFiles: blobStore.deleteDirectory,
    appendMultipartPart: async (formData, fieldName, file) => {
      const response = await fetch(file.uri);
      formData.append(fieldName, new File([await response.arrayBuffer()], file.name, { type: file.mimeType }));
    },
  };
}
