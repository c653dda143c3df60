import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

export interface FileReply {
  content: Buffer | Readable | string;
  /** Defaults to the route's first content type. */
  contentType?: string;
  /** Makes the reply a download. */
  fileName?: string;
  cacheControl?: string;
}

export interface FileResponseSpec {
  contentTypes: [string, ...string[]];
}

export async function sendFile(response: Response, spec: FileResponseSpec, file: FileReply): Promise<void> {
  if (file.fileName) response.attachment(file.fileName);
  if (file.cacheControl) response.set('Cache-Control', file.cacheControl);
  response.type(file.contentType ?? spec.contentTypes[0]);
  if (file.content instanceof Readable) {
    await pipeline(file.content, response);
  } else {
    response.send(file.content);
  }
}
