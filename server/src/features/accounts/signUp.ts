import { addHours } from 'date-fns/addHours';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Executor } from '../../database/database.js';
import { defineJob, enqueueJob } from '../../jobs/defineJob.js';
import { createSecretToken, hashSecretToken } from '../../utils/secretTokens.js';
import type { Session } from '../auth/auth.schemas.js';
import { hashPassword } from '../auth/passwords.js';
import { startSession } from '../auth/sessions.js';
import { enqueueMail } from '../notifications/enqueueNotification.js';
import { signUpSchema, type LinkPassword, type SignUpInput } from './accounts.schemas.js';
import { ALL_ROLES, members } from './accounts.tables.js';
import { insertBusiness } from './businesses.js';
import { consumeLinkRateLimits, getRowOrLinkExpired } from './emailLinks.js';
import { signUps } from './emailLinks.tables.js';
import { assertTimeZone } from './timeZones.js';
import { findActiveMembership, prepareJoiningUser } from './users.js';

const LINK_LIFETIME_HOURS = 24;

// Anyone can cause these e-mails, so they repeat none of the caller's text.
export const sendSignUpLink = defineJob({
  name: 'send_sign_up_link',
  payloadSchema: signUpSchema,
  run: ({ database, clock }, signUp) =>
    runTransaction(database, async transaction => {
      if (await findActiveMembership(transaction, signUp.email)) {
        return enqueueMail(transaction, signUp.email, {
          title: 'You already have a Tallycrate account',
          body: 'Someone asked to create a business account with this address, but it already belongs to a business. Sign in to carry on, or choose “Forgot password?” if you need a new password.',
          path: '/app/',
          buttonLabel: 'Sign in',
          footnote: "If this wasn't you, ignore this e-mail. Nothing has changed.",
        });
      }

      const token = createSecretToken();
      const expiresAt = addHours(clock.now(), LINK_LIFETIME_HOURS);
      await transaction.insert(signUps).values({ ...signUp, tokenHash: hashSecretToken(token), expiresAt });
      return enqueueMail(transaction, signUp.email, {
        title: 'Verify your e-mail address',
        body: 'Welcome to Tallycrate. Verify this address and choose a password to open your business account.',
        path: `/app/verify-email?token=${token}`,
        buttonLabel: 'Verify e-mail address',
        footnote: `The link works for ${LINK_LIFETIME_HOURS} hours. If you didn't ask for an account, ignore this e-mail.`,
      });
    }),
});

/** A job looks the address up, so neither the reply nor its timing reveals whether it has an account. */
export async function requestSignUp(context: ServerContext, signUp: SignUpInput, ipAddress: string): Promise<void> {
  await assertTimeZone(context.database, signUp.timeZone);
  await consumeLinkRateLimits(context, signUp.email, ipAddress);
  await enqueueJob(context.database, sendSignUpLink, signUp);
}

export async function getSignUp(executor: Executor, token: string, now: Date): Promise<typeof signUps.$inferSelect> {
  return getRowOrLinkExpired(
    await executor
      .select()
      .from(signUps)
      .where(and(eq(signUps.tokenHash, hashSecretToken(token)), gt(signUps.expiresAt, now))),
  );
}

/** The password is chosen only here, so someone who signs up with another person's address never knows it. */
export async function completeSignUp(context: ServerContext, { token, password }: LinkPassword): Promise<Session> {
  const now = context.clock.now();
  const { email, displayName, businessName, businessType, timeZone } = await getSignUp(context.database, token, now);
  const passwordHash = await hashPassword(password);

  return runTransaction(context.database, async transaction => {
    const user = await prepareJoiningUser(transaction, email, passwordHash);
    getRowOrLinkExpired(await transaction.delete(signUps).where(eq(signUps.email, email)).returning());

    const business = await insertBusiness(transaction, context, { name: businessName, type: businessType, timeZone });
    const values = { businessId: business.id, userId: user.id, email, displayName, createdAt: now };
    const member = getOnlyRow(
      await transaction
        .insert(members)
        .values({ ...values, roles: [...ALL_ROLES], status: 'active' })
        .returning(),
    );
    return startSession(transaction, context, member, business);
  });
}
