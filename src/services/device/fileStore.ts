export interface LocalFile {
  /** Usable as the source of an `<Image>`. */
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** Identifies a file in one member's private directory. */
export interface StoredFileKey {
  memberId: string;
  name: string;
  mimeType: string;
}

export interface DownloadRequest extends StoredFileKey {
  /** An absolute URL. */
  url: string;
  accessToken: string;
}

export interface FileStore {
  /** Replaces the stored file only after a complete 200 response. Rejects with `DownloadError` otherwise. */
  downloadFile: (request: DownloadRequest) => Promise<LocalFile>;
  findFile: (key: StoredFileKey) => Promise<LocalFile | null>;
  clearFiles: (memberId: string) => Promise<void>;
  /** A multipart part is `{ uri, name, type }` in React Native and a `Blob` elsewhere. */
  appendMultipartPart: (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
}

export class DownloadError extends Error {
  /** The HTTP status, or null if no complete response arrived. */
  readonly status: number | null;

  constructor(url: string, status: number | null) {
    super(`Download failed: url=${url} status=${status}`);
    this.name = 'DownloadError';
    this.status = status;
  }
}
