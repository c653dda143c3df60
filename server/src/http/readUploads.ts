import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from './apiError.js';

export interface UploadSpec {
  field: string;
  maxBytes: number;
  minCount: number;
  maxCount: number;
}

/** The name is the client's claim. Check the type by content. */
export interface UploadedFile {
  name: string;
  content: Buffer;
}

export async function readUploads(spec: UploadSpec, request: Request, response: Response): Promise<UploadedFile[]> {
  const parseMultipart = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: spec.maxBytes, files: spec.maxCount, fields: 20, fieldSize: 50_000 },
  }).array(spec.field, spec.maxCount);

  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError(413, 'file_too_large', `Choose a file of at most ${spec.maxBytes / 1_000_000} MB.`);
    }
    throw createFieldError(
      spec.field,
      `The upload could not be read: ${error instanceof Error ? error.message : error}`,
    );
  }

  const files = Array.isArray(request.files) ? request.files : [];
  if (files.length < spec.minCount) throw createFieldError(spec.field, 'Choose a file to upload.');
  return files.map(file => ({ name: file.originalname, content: file.buffer }));
}
