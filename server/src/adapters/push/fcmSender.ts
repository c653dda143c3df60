import { z } from 'zod';
import { createAccessTokenSource, serviceAccountSchema } from '../google/serviceAccount.js';
import type { PushSender } from './pushSender.js';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export const fcmConfigSchema = z.object({
  FCM_SERVICE_ACCOUNT: serviceAccountSchema,
  FCM_URL: z.url().default('https://fcm.googleapis.com'),
});

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});

const errorBodySchema = z.object({
  error: z.object({ message: z.string(), details: z.array(errorDetailSchema).default([]) }),
});

type FcmError = z.output<typeof errorBodySchema>['error'];

function isInvalidTokenError({ details }: FcmError): boolean {
  const errorCode = details.find(detail => detail.errorCode)?.errorCode;
  const violations = details.flatMap(detail => detail.fieldViolations);
  // INVALID_ARGUMENT also reports a malformed message, in which case a violation names another field.
  if (errorCode === 'INVALID_ARGUMENT') return violations.every(({ field }) => field === 'message.token');
  return errorCode === 'UNREGISTERED' || errorCode === 'SENDER_ID_MISMATCH';
}

export function createFcmSender(config: z.output<typeof fcmConfigSchema>, timeoutMs: number): PushSender {
  const tokenSource = createAccessTokenSource(config.FCM_SERVICE_ACCOUNT, SCOPE);
  const url = new URL(`/v1/projects/${config.FCM_SERVICE_ACCOUNT.project_id}/messages:send`, config.FCM_URL);

  return {
    async sendPush({ token, title, body, path }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${await tokenSource.getAccessToken()}`, 'Content-Type': 'application/json' },
        // The app displays data messages itself, and Android starts it in the background only for high priority.
        body: JSON.stringify({ message: { token, data: { title, body, path }, android: { priority: 'HIGH' } } }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      // A gateway error has an HTML body.
      const responseBody: unknown = await response.json().catch(() => undefined);
      if (response.ok) return 'sent';

      const error = errorBodySchema.safeParse(responseBody).data?.error;
      if (error && isInvalidTokenError(error)) return 'invalid_token';
      if (response.status === 401) tokenSource.clearAccessToken();
      throw new Error(`FCM request failed: status=${response.status} message=${error?.message}`);
    },
  };
}
