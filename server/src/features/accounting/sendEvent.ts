import type { DeliveryFailure, DeliveryResult } from '../../adapters/accounting/accountingConnector.js';
import type { ServerContext } from '../../context.js';
import type { AccountingConnection } from './accounting.tables.js';

export interface AccountingEvent {
  /** The idempotency key. */
  id: string;
  type: string;
  timestamp: Date;
  data: object;
}

export const FAILURE_MESSAGES: Record<DeliveryFailure, string> = {
  private_address: 'This address is on a private network. Use a public one.',
  timeout: "The partner didn't answer in time.",
  unreachable: "We couldn't open a secure connection to this address.",
};

export function sendEvent(
  { accountingConnector }: ServerContext,
  { url, signingSecret }: Pick<AccountingConnection, 'url' | 'signingSecret'>,
  event: AccountingEvent,
): Promise<DeliveryResult> {
  return accountingConnector.deliverEvent({
    url,
    signingSecret,
    idempotencyKey: event.id,
    body: JSON.stringify(event),
  });
}

/** Returns what an admin reads about a failed delivery, or null if the partner acknowledged it. */
export function getDeliveryError(result: DeliveryResult): string | null {
  if ('failure' in result) return FAILURE_MESSAGES[result.failure];
  if (result.status >= 200 && result.status < 300) return null;
  return result.status >= 300 && result.status < 400
    ? 'The partner answered with a redirect. Enter the address that it leads to.'
    : `The partner answered with error ${result.status}.`;
}
