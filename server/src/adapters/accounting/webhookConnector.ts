import { request, type AgentOptions } from 'node:https';
import { RequestFilteringHttpsAgent, type RequestFilteringAgentOptions } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';
import type { AccountingConnector, AccountingDelivery, DeliveryFailure } from './accountingConnector.js';

interface WebhookConnectorOptions {
  agentOptions?: AgentOptions & RequestFilteringAgentOptions;
  timeoutMs?: number;
}

function createHeaders({ signingSecret, idempotencyKey, body }: AccountingDelivery): Record<string, string> {
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'user-agent': 'Tallycrate-Webhooks',
    'idempotency-key': idempotencyKey,
    'webhook-id': idempotencyKey,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(signingSecret).sign(idempotencyKey, sentAt, body),
  };
}

function classifyError(error: Error): DeliveryFailure {
  if (error.name === 'AbortError') return 'timeout';
  // request-filtering-agent's refusals have no code or class of their own.
  return /^DNS lookup .* is not allowed/.test(error.message) ? 'private_address' : 'unreachable';
}

/** The agent checks the resolved address of each connection, and `request` follows no redirect. */
export function createAccountingConnector({
  agentOptions,
  timeoutMs = 10_000,
}: WebhookConnectorOptions = {}): AccountingConnector {
  const agent = new RequestFilteringHttpsAgent(agentOptions);
  return {
    deliverEvent: delivery =>
      new Promise(resolve => {
        const signal = AbortSignal.timeout(timeoutMs);
        request(delivery.url, { method: 'POST', headers: createHeaders(delivery), agent, signal })
          .on('response', response => {
            resolve(response.statusCode ? { status: response.statusCode } : { failure: 'unreachable' });
            response.destroy();
          })
          // A 101 reply closes the request without a response or an error.
          .on('close', () => resolve({ failure: 'unreachable' }))
          .on('error', error => resolve({ failure: classifyError(error) }))
          .end(delivery.body);
      }),
  };
}
