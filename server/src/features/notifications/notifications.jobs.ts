import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../jobs/defineJob.js';
import { messageSchema } from './notifications.schemas.js';
import { pushDevices } from './notifications.tables.js';
import { renderMail } from './renderMail.js';

// APNs and FCM refuse a payload over 4,096 bytes, and a code point takes up to 6 bytes in JSON.
const MAX_PUSH_TITLE_LENGTH = 120;
const MAX_PUSH_BODY_LENGTH = 400;

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

export const sendMail = defineJob({
  name: 'send_mail',
  payloadSchema: z.object({ to: z.string(), message: messageSchema }),
  run: ({ mailer, config }, { to, message }) => mailer.sendMail({ to, ...renderMail(message, config) }),
});

export const sendPush = defineJob({
  name: 'send_push',
  payloadSchema: z.object({ sessionId: z.string(), message: messageSchema }),
  async run({ database, pushSender }, { sessionId, message }) {
    // The device is read at send time: since the enqueue, its session can have ended or its token moved.
    const [device] = await database.select().from(pushDevices).where(eq(pushDevices.sessionId, sessionId));
    if (!device) return;

    const result = await pushSender.sendPush({
      platform: device.platform,
      token: device.token,
      title: truncateText(message.title, MAX_PUSH_TITLE_LENGTH),
      body: truncateText(message.body, MAX_PUSH_BODY_LENGTH),
      path: message.path,
    });
    if (result === 'invalid_token') {
      await database
        .delete(pushDevices)
        .where(and(eq(pushDevices.sessionId, sessionId), eq(pushDevices.token, device.token)));
    }
  },
});

export const notificationJobs = [sendMail, sendPush];
