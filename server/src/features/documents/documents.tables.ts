import { bigserial, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createBinaryColumn, createIdColumn, createTimeColumn } from '../../database/columns.js';

export const DOCUMENT_CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;

/** An uploaded certificate or licence. It is served only through the exemption or credential that refers to it. */
export const privateDocuments = pgTable('private_documents', {
  id: createIdColumn(),
  content: createBinaryColumn().notNull(),
});

/** The columns of a row that carries a document for the operator to review. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders.
export const createSubmissionColumns = () => ({
  /** Rises with time, so lists sort and page by it. */
  sequenceNumber: bigserial({ mode: 'number' }),
  documentId: uuid()
    .notNull()
    .unique()
    .references(() => privateDocuments.id),
  fileName: text().notNull(),
  contentType: text({ enum: DOCUMENT_CONTENT_TYPES }).notNull(),
  rejectionReason: text(),
  createdAt: createTimeColumn().notNull(),
  reviewedAt: createTimeColumn(),
});

export interface DocumentReference {
  documentId: string;
  fileName: string;
  contentType: (typeof DOCUMENT_CONTENT_TYPES)[number];
}
