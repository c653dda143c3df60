import type { ReactElement } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Quote } from '../../types/checkout';
import { hasRole } from '../../utils/roles';
import { ApprovalNotice } from '../cart/ApprovalNotice';
import { RemovedLinesNotice } from '../cart/RemovedLinesNotice';
import { Notice } from '../shared/Notice';
import { MissingApproverCard } from './MissingApproverCard';

interface QuoteNoticesProps {
  quote: Quote;
  removedLineNotices: string[];
  isCreditUnderReview: boolean;
}

/** What stands between this quote and a placed order. */
export function QuoteNotices({ quote, removedLineNotices, isCreditUnderReview }: QuoteNoticesProps): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = hasRole(useMember(), 'admin');
  const problems = quote.lines.flatMap(({ product, problem }) =>
    problem ? `${product.title}: ${problem.message}` : [],
  );
  const [firstReason] = quote.approvalReasons;
  const isApproverMissing = firstReason !== undefined && quote.approverNames.length === 0;

  return (
    <>
      <RemovedLinesNotice notices={removedLineNotices} />
      {problems.length > 0 && <Notice tone="error" title="Your cart needs a change" message={problems.join('\n')} />}
      {!!quote.paymentDeclineReason && (
        <Notice
          tone="warning"
          icon={isCreditUnderReview ? 'clock-outline' : 'wallet-outline'}
          message={quote.paymentDeclineReason}
          action={
            isAdmin ? { label: 'See payment details', onPress: () => navigation.navigate('Payments') } : undefined
          }
        />
      )}
      {/* The cart has shown every other reason already; a budget depends on the cost centre chosen here. */}
      {(isApproverMissing || quote.approvalReasons.some(reason => reason.code === 'over_budget')) && (
        <ApprovalNotice reasons={quote.approvalReasons} />
      )}
      {isApproverMissing && <MissingApproverCard reason={firstReason} hasAdminLinks={isAdmin} />}
    </>
  );
}
