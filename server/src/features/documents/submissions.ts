import type { MemberContext } from '../../context.js';
import { ApiError, createFieldError } from '../../http/apiError.js';
import { getLocalDate } from '../../utils/dates.js';

export type ReviewDecision =
  { status: 'approved'; rejectionReason: null } | { status: 'rejected'; rejectionReason: string };

/** The operator can also reject an approved document, such as a licence that its issuer has cancelled. */
export function assertReviewable(currentStatus: string, decision: ReviewDecision): void {
  if (currentStatus === 'pending' || (currentStatus === 'approved' && decision.status === 'rejected')) return;
  throw new ApiError(409, 'already_reviewed', `This document is already ${currentStatus}.`);
}

export function assertNotExpired({ clock, business }: MemberContext, expiresAt: string | undefined): void {
  if (expiresAt !== undefined && expiresAt < getLocalDate(clock.now(), business.timeZone)) {
    throw createFieldError('expiresAt', 'This date has passed. Upload a document that is still valid.');
  }
}

/** Expiry is not stored: a document is valid through `expiresAt` in the business's time zone. */
export function applyExpiry<Submission extends { status: string; expiresAt: string | null }>(
  { clock, business }: MemberContext,
  submission: Submission,
): Omit<Submission, 'status'> & { status: Submission['status'] | 'expired' } {
  const { status, expiresAt } = submission;
  const hasExpired = expiresAt !== null && expiresAt < getLocalDate(clock.now(), business.timeZone);
  return status === 'approved' && hasExpired ? { ...submission, status: 'expired' } : submission;
}
