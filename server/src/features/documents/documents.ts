import { parse } from 'node:path';
import { eq } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import type { RateLimit } from '../../http/rateLimits.js';
import type { UploadedFile, UploadSpec } from '../../http/readUploads.js';
import type { FileReply, FileResponseSpec } from '../../http/sendFile.js';
import { renderImageSizes } from '../catalog/renderImageSizes.js';
import { DOCUMENT_CONTENT_TYPES, privateDocuments, type DocumentReference } from './documents.tables.js';

export const DOCUMENT_UPLOAD: UploadSpec = { field: 'document', maxBytes: 10_000_000, minCount: 1, maxCount: 1 };
export const DOCUMENT_RESPONSE: FileResponseSpec = { contentTypes: [...DOCUMENT_CONTENT_TYPES] };
export const DOCUMENT_RATE_LIMIT: RateLimit = { name: 'document_upload', maxCount: 60, windowSeconds: 3600 };

const MAX_BASE_NAME_LENGTH = 80;

/** The extension comes from the content, so that a download never opens as another type. */
function createFileName(uploadName: string, extension: string): string {
  const baseName = parse(uploadName).name.replace(/[^\p{L}\p{M}\p{N} ._()-]/gu, '');
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'document'}.${extension}`;
}

export async function insertDocument(executor: Executor, { name, content }: UploadedFile): Promise<DocumentReference> {
  // Detection throws on some truncated files.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  const contentType = DOCUMENT_CONTENT_TYPES.find(type => type === fileType?.mime);
  if (!fileType || !contentType) throw createFieldError(DOCUMENT_UPLOAD.field, 'Choose a PDF, JPEG or PNG file.');
  // The operator opens the file, so an image that is damaged or would exhaust a viewer's memory is refused.
  if (contentType !== 'application/pdf') {
    await renderImageSizes(content).catch(() => {
      throw createFieldError(DOCUMENT_UPLOAD.field, 'That picture is damaged or has too many pixels. Choose another.');
    });
  }
  const { documentId } = getOnlyRow(
    await executor.insert(privateDocuments).values({ content }).returning({ documentId: privateDocuments.id }),
  );
  return { documentId, contentType, fileName: createFileName(name, fileType.ext) };
}

export async function readDocument(
  executor: Executor,
  { documentId, fileName, contentType }: DocumentReference,
): Promise<FileReply> {
  const { content } = getOnlyRow(
    await executor.select().from(privateDocuments).where(eq(privateDocuments.id, documentId)),
  );
  return { content, fileName, contentType };
}
