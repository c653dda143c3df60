import type { Submission } from '../../types/finance';

export function isSubmissionActive({ status }: Submission): boolean {
  return status === 'pending' || status === 'approved';
}
