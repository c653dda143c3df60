import type { ServerContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimits.js';

const LINKS_PER_EMAIL: RateLimit = { name: 'link_email', maxCount: 5, windowSeconds: 3600 };
const LINKS_PER_IP_ADDRESS: RateLimit = { name: 'link_ip', maxCount: 50, windowSeconds: 3600 };

/** Limits the sign-up and reset e-mails that an anonymous caller can cause, whether or not the account exists. */
export async function consumeLinkRateLimits(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  await consumeRateLimit(context, LINKS_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(context, LINKS_PER_EMAIL, email);
}

/** Returns the row of a link's token, or refuses with 410. An unknown, used and expired token get the same reply. */
export function getRowOrLinkExpired<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError(410, 'link_expired', 'This link has expired or was already used.');
  return row;
}
