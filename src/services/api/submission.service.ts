import type { ApiQuery, Page } from '../../types/api';
import type { Credential, CredentialType, Submission, TaxExemption } from '../../types/finance';
import { apiClient } from '../core/apiClient';
import { downloadMemberFile } from '../core/download';
import { getRuntime } from '../core/runtime';
import { uploadForm } from '../core/upload';
import type { LocalFile } from '../device/fileStore';

export type SubmissionResource = 'exemptions' | 'credentials';

export interface SubmissionInput {
  /** An empty value is not sent. */
  fields: Record<string, string>;
  document: LocalFile;
}

export async function listExemptions(
  params: ApiQuery<'listExemptions'>,
  signal?: AbortSignal,
): Promise<Page<TaxExemption>> {
  const { data } = await apiClient.get<Page<TaxExemption>>('/exemptions', { params, signal });
  return data;
}

export async function listCredentials(
  params: ApiQuery<'listCredentials'>,
  signal?: AbortSignal,
): Promise<Page<Credential>> {
  const { data } = await apiClient.get<Page<Credential>>('/credentials', { params, signal });
  return data;
}

export async function listCredentialTypes(signal?: AbortSignal): Promise<CredentialType[]> {
  const { data } = await apiClient.get<Page<CredentialType>>('/credential-types', { signal });
  return data.items;
}

export async function uploadSubmission(
  resource: SubmissionResource,
  { fields, document }: SubmissionInput,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== '')
    .forEach(([name, value]) => form.append(name, value));
  await getRuntime().device.files.appendMultipartPart(form, 'document', document);
  await uploadForm(`/${resource}`, form, { onProgress });
}

export function downloadSubmission(resource: SubmissionResource, submission: Submission): Promise<LocalFile> {
  // The uploader chose the name. Without a prefix it could replace a stored invoice, which is shared without a request.
  const fileName = { name: `${resource}-${submission.fileName}`, mimeType: submission.contentType };
  return downloadMemberFile(`/${resource}/${submission.id}/document`, fileName);
}

export async function withdrawSubmission(resource: SubmissionResource, submissionId: string): Promise<void> {
  await apiClient.delete(`/${resource}/${submissionId}`);
}

export async function revokeCredential(credentialId: string): Promise<void> {
  await apiClient.post(`/credentials/${credentialId}/revoke`);
}
