import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import * as submissionService from '../../services/api/submission.service';
import type { SubmissionInput, SubmissionResource } from '../../services/api/submission.service';
import { KEYSET_PAGING } from '../../services/core/paging';
import { invalidateServerQueries } from '../../services/core/queryClient';
import { useDevice } from '../../services/device/DeviceProvider';
import { showErrorToast } from '../../store/toast.store';
import type { Page } from '../../types/api';
import type { Credential, CredentialType, Submission, TaxExemption } from '../../types/finance';

export type CredentialScope = 'mine' | 'team';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

// The operator decides at any time, so each visit asks again.
const LIST_OPTIONS = { ...KEYSET_PAGING, staleTime: 0 };

export function useExemptionsQuery(): PagedQuery<TaxExemption> {
  return useInfiniteQuery({
    queryKey: ['exemptions'],
    queryFn: ({ pageParam, signal }) => submissionService.listExemptions({ cursor: pageParam }, signal),
    ...LIST_OPTIONS,
  });
}

export function useCredentialsQuery(scope: CredentialScope): PagedQuery<Credential> {
  return useInfiniteQuery({
    queryKey: ['credentials', scope],
    queryFn: ({ pageParam, signal }) => submissionService.listCredentials({ scope, cursor: pageParam }, signal),
    ...LIST_OPTIONS,
  });
}

export function useCredentialTypesQuery(): UseQueryResult<CredentialType[]> {
  return useQuery({
    queryKey: ['credentialTypes'],
    queryFn: ({ signal }) => submissionService.listCredentialTypes(signal),
  });
}

interface SubmissionUpload {
  uploadSubmission: (input: SubmissionInput) => Promise<void>;
  /** From 0 to 1 during an upload, and otherwise null. */
  progress: number | null;
  isUploaded: boolean;
}

export function useSubmissionUpload(resource: SubmissionResource): SubmissionUpload {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const { mutateAsync, isPending, isSuccess } = useMutation({
    mutationFn: (input: SubmissionInput) => submissionService.uploadSubmission(resource, input, setProgress),
    onMutate: () => setProgress(0),
    // After a lost reply the upload may have been stored, so a failure refreshes the list too.
    onSettled: () => queryClient.invalidateQueries({ queryKey: [resource] }),
  });
  return { uploadSubmission: mutateAsync, progress: isPending ? progress : null, isUploaded: isSuccess };
}

export function useSubmissionRemoval(removeSubmission: () => Promise<void>): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  // Products, the cart and quotes all depend on credentials and exemptions.
  return useMutation({ mutationFn: removeSubmission, onSuccess: () => invalidateServerQueries(queryClient) });
}

export function useShareSubmission(resource: SubmissionResource): UseMutationResult<void, Error, Submission> {
  const { shareSheet } = useDevice();
  return useMutation({
    mutationFn: async submission =>
      shareSheet.shareFile(await submissionService.downloadSubmission(resource, submission)),
    onError: showErrorToast,
  });
}
